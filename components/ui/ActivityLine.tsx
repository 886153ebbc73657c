import type { ReactElement } from 'react';

import type { Animal } from '@/domain/catalog';
import type { ActivityFace } from '@/domain/types';

import { ActivityPicture } from './ActivityPicture';
import { RowText } from './RowText';
import { Stars } from './Stars';

interface ActivityLineProps {
  activity: ActivityFace;
  animal: Animal;
  detail: string;
  stars: number;
}

/** The inside of a row that lists an activity. */
export function ActivityLine({ activity, animal, detail, stars }: ActivityLineProps): ReactElement {
  return (
    <>
      <ActivityPicture activity={activity} animal={animal} size={46} />
      <RowText title={activity.name} detail={detail} />
      <Stars count={stars} size={18} />
    </>
  );
}
