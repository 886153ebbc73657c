import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLook } from '@/hooks/useLook';

const HEIGHT = 14;

/** Takes the width that is left in a row. `share` is from 0 to 1. */
export function ProgressBar({
  share,
  tone = 'accent',
}: {
  share: number;
  tone?: 'accent' | 'overtimeFill';
}): ReactElement {
  const { palette } = useLook();
  return (
    <View style={[styles.track, { backgroundColor: palette.track }]}>
      <View
        style={[styles.fill, { width: `${Math.min(1, share) * 100}%`, backgroundColor: palette[tone] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: HEIGHT / 2, overflow: 'hidden' },
  fill: { height: HEIGHT, borderRadius: HEIGHT / 2 },
});
