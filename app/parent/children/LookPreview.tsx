import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient } from '@/components/common/Backdrop';
import { Box } from '@/components/common/Box';
import { ChildLook } from '@/components/common/Looks';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SmallRing } from '@/components/common/SmallRing';
import { Scene } from '@/components/scenes/Scene';
import { RADIUS, SPACE } from '@/constants/layout';
import { childPalette } from '@/constants/themes';
import type { Child } from '@/domain/types';

const SHARE_LEFT = 0.7;

function Miniature({ child, night }: { child: Child; night: boolean }): ReactElement {
  const palette = childPalette(child, night);
  const scene = <Scene sceneKey={night ? 'bath' : 'breakfast'} animal={child.animal} size={76} />;
  return (
    <ChildLook child={child} night={night}>
      <Gradient palette={palette} style={[styles.miniature, { borderColor: palette.accent }]}>
        {child.timerStyle === 'ring' ? (
          <SmallRing size={112} share={SHARE_LEFT} color={palette.accent}>
            {scene}
          </SmallRing>
        ) : (
          <>
            {scene}
            <Box row style={styles.bar}>
              <ProgressBar share={SHARE_LEFT} />
            </Box>
          </>
        )}
      </Gradient>
    </ChildLook>
  );
}

/** The child's look in small, by day and by night. */
export function LookPreview({ child }: { child: Child }): ReactElement {
  return (
    <Box row gap="tiny" aria-hidden>
      <Miniature child={child} night={false} />
      <Miniature child={child} night />
    </Box>
  );
}

const styles = StyleSheet.create({
  miniature: {
    flex: 1,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    borderWidth: 1,
    borderRadius: RADIUS.parent,
  },
  bar: { width: 112 },
});
