import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/common/Box';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { ActivityPicture } from '@/components/ui/ActivityPicture';
import { Stars } from '@/components/ui/Stars';
import { StepName } from '@/components/ui/StepName';
import { Tick } from '@/components/ui/Tick';
import { SPACE } from '@/constants/layout';
import type { Animal } from '@/domain/catalog';
import { isFinished } from '@/domain/runs';
import type { Step } from '@/domain/types';
import { useViewport } from '@/hooks/useViewport';
import { useVoice } from '@/hooks/useVoice';

interface CardProps {
  step: Step;
  animal: Animal;
}

/** The whole card is the button: a small child aims at the picture as often as at the arrow. */
export function NextStepCard({
  step,
  animal,
  onPress,
}: CardProps & { onPress: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, height, compact } = useViewport();
  const pictureSize = Math.min(contentWidth * 0.47, height * 0.3);
  const label = t(step.state === 'running' ? 'home.resume' : 'home.start', { name: step.name });
  return (
    <Tappable row surface="highlight" padding="small" testID="start" label={label} onPress={onPress}>
      <Box grow centered style={{ minWidth: pictureSize }}>
        <ActivityPicture activity={step} animal={animal} size={pictureSize} moving />
      </Box>
      <Box grow centered style={styles.details}>
        <StepName name={step.name} width={contentWidth * 0.44} />
        <Stars count={step.stars} size={28} />
        <Box centered surface="filled" style={[styles.play, compact && styles.compactPlay]}>
          <Icon icon={Play} tone="onAccent" size={38} bold />
        </Box>
      </Box>
    </Tappable>
  );
}

export function StepCard({ step, animal, width }: CardProps & { width: number }): ReactElement {
  const { t } = useTranslation();
  const { say } = useVoice();
  const finished = isFinished(step);
  return (
    <Tappable
      surface="tint"
      padding="small"
      gap="tiny"
      label={finished ? t('home.finishedStep', { name: step.name }) : step.name}
      onPress={() => say(step)}
      style={[styles.card, { width }]}
    >
      <Box style={finished && styles.faded}>
        <ActivityPicture activity={step} animal={animal} size={width * 0.56} />
      </Box>
      <Text centered>{step.name}</Text>
      {finished && <Tick size={34} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  details: { paddingVertical: SPACE.small },
  play: { width: '86%', maxWidth: 200, height: 76 },
  compactPlay: { height: 60 },
  card: { alignItems: 'center' },
  faded: { opacity: 0.5 },
});
