import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Box } from '@/components/common/Box';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/layout';
import { useLook } from '@/hooks/useLook';

import { FormRow } from './FormRow';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useLook();
  return (
    <FormRow label={label}>
      <Tappable
        row
        grow
        surface="outline"
        role="switch"
        aria-checked={value}
        label={label}
        onPress={() => onChange(!value)}
        style={styles.control}
      >
        <Text grow>{t(value ? 'common.on' : 'common.off')}</Text>
        <Box row surface={value ? 'filled' : 'outline'} style={[styles.track, value && styles.on]}>
          <View style={[styles.thumb, { backgroundColor: value ? palette.onAccent : palette.accent }]} />
        </Box>
      </Tappable>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACE.medium },
  track: { width: 48, height: 28, paddingHorizontal: SPACE.tiny },
  on: { justifyContent: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 4 },
});
