import { LIMB_LENGTH, limb, OUTFITS, type Outfit } from './parts/body';
import { face, happyEyes, openMouth, shutEyes, sunglasses, teeth } from './parts/face';
import { at, CANVAS, type Piece } from './stage';

type Point = [x: number, y: number];
/** A limb that ends in a paw at this place. It turns at the shoulder or the hip. */
type Reach = (...paw: Point) => Piece;

/** The child's animal, as pieces for a script to stack. Eyes and mouths go over the face. */
export interface Actor {
  face: Piece;
  happyEyes: Piece;
  shutEyes: Piece;
  sunglasses: Piece;
  openMouth: Piece;
  teeth: Piece;
  body: Piece;
  legs: Piece;
  leftArm: Reach;
  rightArm: Reach;
  leftLeg: Reach;
  rightLeg: Reach;
  forearm: (elbow: Point, paw: Point) => Piece;
}

/** Builds the animal under a head of this place and size. Left and right are the viewer's. */
export function placeActor(x: number, y: number, size: number, outfit: Outfit): Actor {
  const { body, legs, sleeve, trouserLeg } = OUTFITS[outfit];
  const shoulder = (side: number): Point => [x + side * size * 0.2, y + size * 0.53];
  const hip = (side: number): Point => [x + side * size * 0.13, y + size * 0.86];

  function join(root: Point, paw: Point, cloth?: typeof sleeve): Piece {
    const [across, down] = [paw[0] - root[0], paw[1] - root[1]];
    const scale = Math.hypot(across, down) / LIMB_LENGTH;
    const turn = (Math.atan2(down, across) * 180) / Math.PI;
    return at(limb((size * 0.17) / scale, cloth), ...root, scale * CANVAS, turn);
  }

  return {
    face: at(face, x, y, size),
    happyEyes: at(happyEyes, x, y, size),
    shutEyes: at(shutEyes, x, y, size),
    sunglasses: at(sunglasses, x, y, size),
    openMouth: at(openMouth, x, y, size),
    teeth: at(teeth, x, y, size),
    body: at(body, x, y + size * 0.62, size * 0.8),
    legs: at(legs, x, y + size * 1.05, size * 0.8),
    leftArm: (...paw) => join(shoulder(-1), paw, sleeve),
    rightArm: (...paw) => join(shoulder(1), paw, sleeve),
    leftLeg: (...paw) => join(hip(-1), paw, trouserLeg),
    rightLeg: (...paw) => join(hip(1), paw, trouserLeg),
    forearm: (elbow, paw) => join(elbow, paw),
  };
}
