import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { parse, Svg } from 'react-native-svg';

/** An Iconify picture, or one of our own in the same form: SVG markup on a 32 × 32 canvas. */
export interface Drawing {
  body: string;
}

const parsed = new WeakMap<Drawing, ReactNode>();

/** A drawing's elements, to go inside an Svg. Each drawing is parsed once. */
export function shapesOf(drawing: Drawing): ReactNode {
  const shapes = parsed.get(drawing) ?? parse(`<svg>${drawing.body}</svg>`)?.children;
  parsed.set(drawing, shapes);
  return shapes;
}

export const Art = memo(function Art({ drawing, size }: { drawing: Drawing; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        {shapesOf(drawing)}
      </Svg>
    </View>
  );
});
