import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import { secondsLeft, timerText } from '@/domain/timer';
import type { Step } from '@/domain/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTimer } from '@/stores/timer';

function inWholeMinutes(t: TFunction, left: number): string {
  if (left > 0) return t('player.minutesLeft', { count: Math.ceil(left / 60) });
  return left > -60 ? t('player.timeUp') : t('player.minutesOver', { count: Math.floor(-left / 60) });
}

/** The only part of the Player that renders every second. */
export function TimerDigits({ step, fontSize }: { step: Step; fontSize: number }): ReactElement {
  const { t } = useTranslation();
  const left = useTimer((timer) => secondsLeft(step, timer.now));
  const spoken = inWholeMinutes(t, left);
  useAnnouncement(spoken);

  return (
    <Text
      centered
      strong
      testID="timer"
      role="timer"
      aria-label={spoken}
      tone={left > 0 ? 'text' : 'overtime'}
      maxFontSizeMultiplier={1}
      style={{ fontSize, lineHeight: fontSize * 1.15, fontVariant: ['tabular-nums'] }}
    >
      {timerText(left)}
    </Text>
  );
}
