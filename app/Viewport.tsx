import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/common/Box';
import { COMPACT_HEIGHT, MAX_CONTENT_WIDTH, ROOMY_WIDTH, SPACE } from '@/constants/layout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { ViewportProvider } from '@/hooks/useViewport';

/** Measures the room that the app has been given, which need not be the whole window. */
export function Viewport({ children }: PropsWithChildren): ReactElement {
  const [size, measure] = useMeasuredSize(Dimensions.get('window'));
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [width, height] = [size.width - left - right, size.height - top - bottom];
  const viewport = useMemo(
    () => ({
      width,
      height,
      contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACE.medium,
      compact: height < COMPACT_HEIGHT,
      roomy: width >= ROOMY_WIDTH,
      landscape: width > height,
    }),
    [width, height],
  );
  return (
    <Box grow gap="none" onLayout={measure}>
      <ViewportProvider value={viewport}>{children}</ViewportProvider>
    </Box>
  );
}
