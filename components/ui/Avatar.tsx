import type { ReactElement } from 'react';

import { ANIMAL_FACES } from '@/components/art/animals';
import { Art } from '@/components/art/Art';
import { Box } from '@/components/common/Box';
import { Photo } from '@/components/common/Photo';
import type { Child } from '@/domain/types';

export function Avatar({ child, size }: { child: Child; size: number }): ReactElement {
  return (
    <Photo round path={child.avatarUri} size={size}>
      <Box centered surface="card" style={{ width: size, height: size, borderRadius: size / 2 }}>
        <Art drawing={ANIMAL_FACES[child.animal]} size={size * 0.74} />
      </Box>
    </Photo>
  );
}
