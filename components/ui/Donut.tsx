import type { ReactElement } from 'react';

import { SmallRing } from '@/components/common/SmallRing';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLook } from '@/hooks/useLook';

/** A share from 0 to 1 as a ring round its percentage. Null shows a dash. */
export function Donut({ share }: { share: number | null }): ReactElement {
  const { accent } = useLook().palette;
  const format = useFormat();
  return (
    <SmallRing size={56} share={share ?? 0} color={accent}>
      <Text strong size="caption" maxFontSizeMultiplier={1.2}>
        {format.percent(share)}
      </Text>
    </SmallRing>
  );
}
