import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/common/Box';
import { Button, type ButtonProps } from '@/components/common/Button';

import { useChoiceGap } from './useChoiceGap';

export function Chip({ checked, ...button }: ButtonProps & { checked: boolean }): ReactElement {
  return (
    <Button aria-checked={checked} surface={checked ? 'filled' : 'outline'} style={styles.chip} {...button} />
  );
}

export interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option | null;
  labelOf: (option: Option) => string;
  onChange: (option: Option) => void;
}

/** One of a few options, in words. */
export function Chips<Option extends string | number>(props: ChoiceProps<Option>): ReactElement {
  const gap = useChoiceGap(props.options.length);
  return (
    <Box wrap role="radiogroup" aria-label={props.label} style={{ gap }}>
      {props.options.map((option) => (
        <Chip
          key={option}
          role="radio"
          checked={option === props.value}
          label={props.labelOf(option)}
          onPress={() => props.onChange(option)}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, maxWidth: '100%' } });
