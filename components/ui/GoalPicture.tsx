import type { ReactElement } from 'react';

import { Art } from '@/components/art/Art';
import { REWARD_DRAWINGS } from '@/components/art/pictures';
import { Photo } from '@/components/common/Photo';
import type { Goal } from '@/domain/types';

interface GoalPictureProps {
  goal: Pick<Goal, 'pictureKey' | 'rewardImageUri'>;
  size: number;
}

export function GoalPicture({ goal, size }: GoalPictureProps): ReactElement {
  return (
    <Photo path={goal.rewardImageUri} size={size}>
      <Art drawing={REWARD_DRAWINGS[goal.pictureKey]} size={size} />
    </Photo>
  );
}
