import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/common/Box';
import { Text } from '@/components/common/Text';
import { useLook } from '@/hooks/useLook';

export function PageTitle({
  title,
  picture,
  children,
}: PropsWithChildren<{ title: string; picture?: ReactNode }>): ReactElement {
  const { voice } = useLook();
  return (
    <Box row style={styles.title}>
      {picture}
      <Text grow role="heading" size="title" strong={voice === 'parent'}>
        {title}
      </Text>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ title: { minHeight: 40 } });
