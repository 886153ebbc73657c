import type { ReactElement } from 'react';

import { Box } from '@/components/common/Box';
import { Tappable } from '@/components/common/Tappable';
import { Section } from '@/components/ui/Section';
import { useViewport } from '@/hooks/useViewport';

import type { ChoiceProps } from './Chips';
import { useChoiceGap } from './useChoiceGap';

const TILE_PADDING = 14;

interface PictureChoicesProps<Option> extends ChoiceProps<Option> {
  /** On a phone. A tablet takes twice as many. */
  columns: number;
  pictureOf: (option: Option, size: number) => ReactElement;
}

/** One of several options, as a grid of pictures under a heading. */
export function PictureChoices<Option extends string | number>(
  props: PictureChoicesProps<Option>,
): ReactElement {
  const { label, options, value, labelOf, pictureOf, onChange } = props;
  const { contentWidth, roomy } = useViewport();
  const columns = props.columns * (roomy ? 2 : 1);
  const gap = useChoiceGap(columns);
  const size = Math.floor((contentWidth - gap * (columns - 1)) / columns);
  return (
    <Section title={label}>
      <Box wrap role="radiogroup" aria-label={label} style={{ gap }}>
        {options.map((option) => (
          <Tappable
            key={option}
            centered
            role="radio"
            aria-checked={option === value}
            surface={option === value ? 'highlight' : 'tint'}
            label={labelOf(option)}
            onPress={() => onChange(option)}
            style={{ width: size, height: size }}
          >
            {pictureOf(option, size - TILE_PADDING)}
          </Tappable>
        ))}
      </Box>
    </Section>
  );
}
