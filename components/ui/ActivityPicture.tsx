import type { ReactElement } from 'react';

import { Photo } from '@/components/common/Photo';
import { Scene } from '@/components/scenes/Scene';
import type { Animal } from '@/domain/catalog';
import type { ActivityFace } from '@/domain/types';
import { useLook } from '@/hooks/useLook';

interface ActivityPictureProps {
  activity: Pick<ActivityFace, 'animationKey' | 'imageUri'>;
  animal: Animal;
  size: number;
  moving?: boolean;
}

export function ActivityPicture({ activity, animal, size, moving }: ActivityPictureProps): ReactElement {
  const { night } = useLook().palette;
  return (
    <Photo path={activity.imageUri} size={size} bouncing={moving}>
      <Scene sceneKey={activity.animationKey} animal={animal} size={size} moving={moving} calm={night} />
    </Photo>
  );
}
