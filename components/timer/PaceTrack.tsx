import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { ANIMAL_FACES } from '@/components/art/animals';
import { Art } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';
import { Figure } from '@/components/common/Figure';
import { Text } from '@/components/common/Text';
import { STEP_CHANGE_MS } from '@/constants/motion';
import type { Animal } from '@/domain/catalog';
import { paceOf, sharePassed } from '@/domain/timer';
import type { Run } from '@/domain/types';
import { useFormat } from '@/hooks/useFormat';
import { useLook } from '@/hooks/useLook';
import { useSmoothNow } from '@/hooks/useSmoothNow';

const ANIMAL_SIZE = 32;

/** The whole routine: the fill is the clock, and the animal is the steps. Ahead of the fill means on pace. */
export function PaceTrack({ run, animal }: { run: Run; animal: Animal }): ReactElement {
  const { t } = useTranslation();
  const { palette } = useLook();
  const moves = !useReducedMotion();
  const now = useSmoothNow();
  const time = useFormat().time(run.limitAt);
  const pace = paceOf(run.steps);
  const { startsAt: from, limitAt: to } = run;
  const clockFill = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(sharePassed({ from, to }, now.get()) - 1) * 100}%` }],
  }));

  return (
    <Figure row label={t('player.finishBy', { time })}>
      <View style={styles.course}>
        <View style={[styles.track, { backgroundColor: palette.track }]}>
          <Animated.View style={[styles.track, { backgroundColor: palette.accent }, clockFill]} />
        </View>
        <View style={styles.lane}>
          <Animated.View style={[styles.animal, moves && motion.glide, { left: `${pace * 100}%` }]}>
            <Animated.View key={pace} style={moves && motion.hop}>
              <Art drawing={ANIMAL_FACES[animal]} size={ANIMAL_SIZE} />
            </Animated.View>
          </Animated.View>
        </View>
      </View>
      <Art drawing={PICTURES.flag} size={28} />
      <Text strong>{time}</Text>
    </Figure>
  );
}

const styles = StyleSheet.create({
  course: { flex: 1, height: ANIMAL_SIZE, justifyContent: 'center' },
  track: { height: 10, borderRadius: 5, overflow: 'hidden' },
  lane: { position: 'absolute', top: 0, left: 0, right: ANIMAL_SIZE },
  animal: { position: 'absolute', width: ANIMAL_SIZE },
});

const motion = css.create({
  glide: { transitionProperty: 'left', transitionDuration: STEP_CHANGE_MS },
  hop: { animationName: { '50%': { transform: [{ translateY: -18 }] } }, animationDuration: STEP_CHANGE_MS },
});
