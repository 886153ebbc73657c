import type { ReactElement } from 'react';

import { Text } from '@/components/common/Text';
import { TEXT_SIZES } from '@/constants/type';
import { useViewport } from '@/hooks/useViewport';

/** Nunito's letters are on average a little over half as wide as its size. */
const LETTER_WIDTH = 0.56;

/** A step's name: large if it fits `width` on one line, and otherwise wrapping at the body size. */
export function StepName({ name, width }: { name: string; width: number }): ReactElement {
  const { roomy, compact } = useViewport();
  const large = roomy && !compact ? 'display' : 'title';
  const fits = name.length * TEXT_SIZES.child[large] * LETTER_WIDTH <= width;
  return (
    <Text centered size={fits ? large : 'body'}>
      {name}
    </Text>
  );
}
