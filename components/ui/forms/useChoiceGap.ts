import { SPACE, TARGET } from '@/constants/layout';
import { useViewport } from '@/hooks/useViewport';

/** The gap between choices. It narrows if that keeps `count` of them on one line at their full size. */
export function useChoiceGap(count: number): number {
  const spare = Math.floor((useViewport().contentWidth - count * TARGET.parent) / count);
  return spare >= 0 ? Math.min(spare, SPACE.tiny) : SPACE.tiny;
}
