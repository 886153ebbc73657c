import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/common/Box';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/layout';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Box style={styles.section}>
      <Text role="heading" size="caption" tone="muted" strong>
        {title}
      </Text>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACE.small } });
