import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { shapesOf } from '@/components/art/Art';
import type { Animal } from '@/domain/catalog';

import { drawingOf, pieceTransform, type Layer } from './stage';

export function Pieces({ layer, animal }: { layer: Layer; animal: Animal }): ReactElement[] {
  return layer.pieces.map((piece, index) => (
    <G key={index} transform={pieceTransform(piece)}>
      {shapesOf(drawingOf(piece, animal))}
    </G>
  ));
}
