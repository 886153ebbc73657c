import type { ComponentProps, ReactElement } from 'react';

import { Scene } from '@/components/scenes/Scene';
import { useLook } from '@/hooks/useLook';

import { LeftoverRoom } from './LeftoverRoom';

const MAX_SIZE = 460;

export function FillingScene(scene: Omit<ComponentProps<typeof Scene>, 'size' | 'calm'>): ReactElement {
  const { night } = useLook().palette;
  return (
    <LeftoverRoom>
      {(width, height) => <Scene {...scene} calm={night} size={Math.min(width * 0.92, height, MAX_SIZE)} />}
    </LeftoverRoom>
  );
}
