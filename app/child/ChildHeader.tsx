import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { GateLock } from '@/app/gate/GateLock';
import { openChildPlace } from '@/app/navigation/places';
import { Art } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';
import { Figure } from '@/components/common/Figure';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { RingedAvatar } from '@/components/timer/RingedAvatar';
import { SPACE, TARGET } from '@/constants/layout';
import { runToPlay } from '@/domain/agenda';
import { runningStep } from '@/domain/runs';
import type { Profile, Run } from '@/domain/types';
import { useFamily } from '@/hooks/useFamily';
import { useJustAppeared } from '@/hooks/useJustAppeared';

/** One tap and no gate, but only while the sibling has a run to play. */
function SiblingButton({ sibling }: { sibling: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const run = runToPlay(sibling, useFamily());
  const justAppeared = useJustAppeared();
  if (!run) return null;
  const step = runningStep(run);
  const childId = sibling.id;
  return (
    <Tappable
      deaf={justAppeared}
      label={t('home.switchTo', { name: sibling.name })}
      onPress={() =>
        openChildPlace(step ? { screen: 'player', childId, runId: run.id } : { screen: 'home', childId })
      }
    >
      <RingedAvatar child={sibling} step={step} />
    </Tappable>
  );
}

function OwnAvatar({ child }: { child: Profile }): ReactElement {
  const run = runToPlay(child, useFamily());
  return (
    <Figure label={child.name}>
      <RingedAvatar child={child} step={run && runningStep(run)} />
    </Figure>
  );
}

/** `children` take the place of the child's avatar. With a `run`, the lock also offers Skip and Undo for it. */
export function ChildHeader({
  child,
  run,
  children,
}: PropsWithChildren<{ child: Profile; run?: Run }>): ReactElement {
  const { t } = useTranslation();
  const siblings = useFamily().children.filter((other) => other.id !== child.id);
  return (
    <Box row gap="tiny" style={styles.header}>
      {children ?? <OwnAvatar child={child} />}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.siblings}>
        {siblings.map((sibling) => (
          <SiblingButton key={sibling.id} sibling={sibling} />
        ))}
      </ScrollView>
      <Figure
        row
        surface="tint"
        gap="tiny"
        label={t('home.starsToday', { count: child.starsToday })}
        style={styles.stars}
      >
        <Art drawing={PICTURES.star} size={30} />
        <Text
          strong
          centered
          size="title"
          testID="stars-today"
          maxFontSizeMultiplier={1}
          style={styles.count}
        >
          {child.starsToday}
        </Text>
      </Figure>
      <GateLock run={run} />
    </Box>
  );
}

const styles = StyleSheet.create({
  header: { height: TARGET.child },
  siblings: { gap: SPACE.tiny, paddingLeft: SPACE.tiny },
  stars: { height: 52, paddingHorizontal: SPACE.small },
  // Room for two digits, so that the star stays where the flying ones land.
  count: { minWidth: 29 },
});
