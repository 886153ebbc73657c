import type { ReactElement, ReactNode } from 'react';

import { Box, type BoxStyleProps } from './Box';

/** Pictures and figures that a screen reader takes as one, by their label. */
export function Figure({
  label,
  ...box
}: BoxStyleProps & { label: string; children: ReactNode }): ReactElement {
  return <Box accessible role="img" aria-label={label} {...box} />;
}
