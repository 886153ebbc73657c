import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/common/Box';
import { Icon } from '@/components/common/Icon';
import { useLook } from '@/hooks/useLook';

/** Marks the box that holds it as finished, in its top right corner. */
export function Tick({ size }: { size: number }): ReactElement {
  const { success } = useLook().palette;
  return (
    <Box
      centered
      style={[styles.tick, { width: size, height: size, borderRadius: size / 2, backgroundColor: success }]}
    >
      <Icon icon={Check} tone="onAccent" size={size * 0.65} bold />
    </Box>
  );
}

const styles = StyleSheet.create({ tick: { position: 'absolute', top: 0, right: 0 } });
