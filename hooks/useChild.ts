import { withId } from '@/domain/lists';
import type { Profile } from '@/domain/types';
import { useCurrentChildId } from '@/stores/currentChild';

import { useFamily } from './useFamily';

/** The child with this id, or else the one who last had the device. For screens that need a child to exist. */
export function useChild(childId?: string): Profile {
  const { children } = useFamily();
  const currentId = useCurrentChildId();
  const child = withId(children, childId ?? currentId) ?? children[0];
  if (!child) throw new Error('There is no child to show');
  return child;
}
