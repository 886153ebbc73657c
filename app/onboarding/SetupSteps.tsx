import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/common/Box';
import { Figure } from '@/components/common/Figure';
import { Text } from '@/components/common/Text';

const STEPS = ['child', 'reminders', 'routines'] as const;

export function SetupSteps({ current }: { current: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Figure
      row
      gap="tiny"
      label={t('common.step', { step: STEPS.indexOf(current) + 1, total: STEPS.length })}
    >
      {STEPS.map((step, index) => (
        <Box
          key={step}
          centered
          padding="small"
          surface={step === current ? 'filled' : 'tint'}
          style={styles.step}
        >
          <Text
            strong
            size="caption"
            tone={step === current ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.1}
          >
            {`${index + 1} ${t(`setup.steps.${step}`)}`}
          </Text>
        </Box>
      ))}
    </Figure>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1 } });
