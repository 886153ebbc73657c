import type { ReactElement } from 'react';

import { Box } from '@/components/common/Box';
import { Text } from '@/components/common/Text';
import { useLook } from '@/hooks/useLook';

/** The two lines of text in a row: what it is, and a quieter detail. */
export function RowText({ title, detail }: { title: string; detail: string }): ReactElement {
  const { voice } = useLook();
  return (
    <Box grow gap="none">
      <Text strong={voice === 'parent'}>{title}</Text>
      <Text size="caption" tone="muted">
        {detail}
      </Text>
    </Box>
  );
}
