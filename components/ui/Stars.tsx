import type { ReactElement } from 'react';

import { Art } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';

const MAX_IN_ROW = 3;

/** Stars to count. Four or five take two rows, as on a die. */
export function Stars({ count, size }: { count: number; size: number }): ReactElement {
  const inRow = count > MAX_IN_ROW ? Math.ceil(count / 2) : count;
  return (
    <Box wrap centered gap="none" style={{ width: inRow * size + 1 }}>
      {Array.from({ length: count }, (_, index) => (
        <Art key={index} drawing={PICTURES.star} size={size} />
      ))}
    </Box>
  );
}
