import { ANIMAL_FACES } from '@/components/art/animals';
import { poseAt } from '@/components/scenes/motion';
import { SCRIPTS } from '@/components/scenes/scripts';
import { at, drawingOf, frameOf, move, STAGE } from '@/components/scenes/stage';
import { ANIMALS } from '@/domain/catalog';

const MOMENTS = Array.from({ length: 200 }, (_, step) => step / 200);

describe('a motion', () => {
  it('passes through its values and leaves the other channels at rest', () => {
    expect(poseAt({ x: [0, 8, 2, -4] }, 0.25)).toEqual({
      x: 8,
      y: 0,
      turn: 0,
      scaleX: 1,
      scaleY: 1,
      opacity: 1,
    });
    expect(poseAt({ x: [0, 8, 2, -4], times: 2, lead: 0.25 }, 0.25).x).toBe(-4);
  });

  it('holds between equal values and never overshoots', () => {
    const opacities = MOMENTS.map((moment) => poseAt({ opacity: [0, 0.9, 1, 1] }, moment).opacity);
    expect(new Set(opacities.slice(100, 150))).toEqual(new Set([1]));
    expect([Math.min(...opacities), Math.max(...opacities)]).toEqual([0, 1]);
  });

  it('keeps its speed through values that lie on the way', () => {
    expect(poseAt({ y: [0, 10, 20, 30] }, 0.3).y).toBeCloseTo(12);
  });
});

it('frames a moving layer around its pivot, with room for every piece', () => {
  const part = { body: '' };
  expect(frameOf(move({}, at(part, 40, 50, 10), at(part, 60, 50, 20, 45)))).toEqual({
    left: 5,
    top: 15,
    side: 70,
  });
});

describe.each(Object.entries(SCRIPTS))('the %s scene', (_, { layers, still }) => {
  const movers = layers.flatMap(({ motion, pieces: [pivot] }) => (motion ? [{ motion, pivot }] : []));

  it("always shows the child's own animal", () => {
    const solid = layers.filter(({ motion = {} }) =>
      MOMENTS.every((moment) => poseAt(motion, moment).opacity === 1),
    );
    for (const animal of ANIMALS) {
      const drawings = solid.flatMap(({ pieces }) => pieces.map((piece) => drawingOf(piece, animal)));
      expect(drawings).toContain(ANIMAL_FACES[animal]);
    }
  });

  it('has parts that move in different ways', () => {
    const paths = movers.map(({ motion }) => JSON.stringify(MOMENTS.map((moment) => poseAt(motion, moment))));
    expect(new Set(paths).size).toBeGreaterThanOrEqual(3);
  });

  it('ends its loop in the pose that it starts from', () => {
    for (const { motion } of movers) {
      const end = Object.values(poseAt(motion, still + 1 - 1e-7));
      expect(Object.values(poseAt(motion, still))).toEqual(end.map((value) => expect.closeTo(value)));
    }
  });

  it('keeps the centre of whatever moves on the stage', () => {
    const places = movers.flatMap(({ motion, pivot }) =>
      MOMENTS.map((moment) => poseAt(motion, moment)).flatMap(({ x, y }) => [pivot.x + x, pivot.y + y]),
    );
    expect(Math.min(...places)).toBeGreaterThan(0);
    expect(Math.max(...places)).toBeLessThan(STAGE);
  });
});
