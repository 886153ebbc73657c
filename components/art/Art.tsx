import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

/** An Iconify picture, or one of our own in the same form: SVG markup on a 32 × 32 canvas. */
export interface Drawing {
  body: string;
}

const parsed = new WeakMap<Drawing, JsxAST | null>();

function parseOnce(drawing: Drawing): JsxAST | null {
  const tree = parsed.get(drawing) ?? parse(`<svg viewBox="0 0 32 32">${drawing.body}</svg>`);
  parsed.set(drawing, tree);
  return tree;
}

export const Art = memo(function Art({ drawing, size }: { drawing: Drawing; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgAst ast={parseOnce(drawing)} override={{ width: size, height: size }} />
    </View>
  );
});
