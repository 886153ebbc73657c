import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** A view's size, and the `onLayout` that measures it. */
export function useMeasuredSize(
  initial: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initial);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const [width, height] = [Math.floor(layout.width), Math.floor(layout.height)];
    if (width !== size.width || height !== size.height) setSize({ width, height });
  };
  return [size, measure];
}
