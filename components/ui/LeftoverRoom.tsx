import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Box } from '@/components/common/Box';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

/** Takes the room that is left in a column, and centres content that sizes itself to that room. */
export function LeftoverRoom({
  children,
}: {
  children: (width: number, height: number) => ReactNode;
}): ReactElement {
  const [{ width, height }, measure] = useMeasuredSize();
  return (
    <View onLayout={measure} style={styles.room}>
      {/* Out of the flow, so that the content can't prop open the room that it was measured from. */}
      <Box centered style={StyleSheet.absoluteFill}>
        {width > 0 && children(width, height)}
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, alignSelf: 'stretch', minHeight: 110 } });
