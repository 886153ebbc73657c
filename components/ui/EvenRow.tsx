import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/common/Box';
import { useLook } from '@/hooks/useLook';

/** Buttons or tiles side by side, all as tall as the one whose label wraps most. */
export function EvenRow({ children }: PropsWithChildren): ReactElement {
  const { voice } = useLook();
  return (
    <Box row gap={voice === 'child' ? 'small' : 'tiny'} style={styles.row}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
