import { Canvas, Group, Path, Points, RoundedRect } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import { SAND } from '@/constants/themes';
import type { Step } from '@/domain/types';
import { useLook } from '@/hooks/useLook';

import { useTimerLevel } from './useTimerLevel';

export const SAND_BAR_HEIGHT = 52;

const SURFACE = 9;
const SLOPE = 46;
const DEPTH = SAND_BAR_HEIGHT - SURFACE;
const ROLLING_GRAINS = 9;
const ROLL_MS = 1100;

/** A rippled heap whose foot is at x = 0, and which reaches `length` to the left. */
function heapOutline(length: number): string {
  const ripples = 'q -14 -4 -28 0 t -28 0 '.repeat(Math.ceil(length / 56));
  const slope = `c ${-SLOPE * 0.4} ${-DEPTH * 0.15} ${-SLOPE * 0.55} ${-DEPTH * 0.9} ${-SLOPE} ${-DEPTH}`;
  return `M 0 ${SAND_BAR_HEIGHT} ${slope} ${ripples} V ${SAND_BAR_HEIGHT} Z`;
}

/** Scattered, but the same on every render. */
function speckles(length: number, seed: number): { x: number; y: number }[] {
  const scatter = (index: number): number => Math.abs(Math.sin(index * 12.9898 + seed) * 43758.5453) % 1;
  return Array.from({ length: length / 2 }, (_, index) => {
    const depth = 0.12 + 0.88 * scatter(2 * index);
    return { x: -SLOPE * (1.15 - depth) - length * scatter(2 * index + 1), y: SURFACE + DEPTH * depth };
  });
}

/** A glass of sand that drains to the left while grains roll down its slope. Overtime refills it in orange. */
export function SandBar({ step, width }: { step: Step; width: number }): ReactElement {
  const { palette } = useLook();
  const reducedMotion = useReducedMotion();
  const { overtime, level, now } = useTimerLevel(step);
  const length = width + SLOPE / 2;
  const sand = useMemo(
    () => ({ outline: heapOutline(length), dark: speckles(length, 1), light: speckles(length, 2) }),
    [length],
  );

  const drained = useDerivedValue(() => [{ translateX: SLOPE / 2 + level.get() * width }]);
  const rolling = useDerivedValue(() =>
    Array.from({ length: ROLLING_GRAINS }, (_, index) => {
      const fall = (now.get() / ROLL_MS + index / ROLLING_GRAINS) % 1;
      return { x: SLOPE * (fall * 0.85 - 0.72) + (index % 3) * 3, y: SURFACE + DEPTH * fall ** 1.3 };
    }),
  );

  const glass = { rect: { x: 1, y: 1, width: width - 2, height: SAND_BAR_HEIGHT - 2 }, rx: 16, ry: 16 };
  const grains = { mode: 'points', style: 'stroke', strokeCap: 'round' } as const;
  return (
    <Canvas style={{ width, height: SAND_BAR_HEIGHT }}>
      <RoundedRect rect={glass} color={overtime ? palette.overtimeTrack : palette.card} />
      <Group clip={glass}>
        <Group transform={drained}>
          <Path path={sand.outline} color={overtime ? palette.overtimeFill : SAND.body} />
          <Points {...grains} points={sand.dark} strokeWidth={2} color={SAND.darkGrain} />
          <Points {...grains} points={sand.light} strokeWidth={2} color={SAND.lightGrain} />
          {!reducedMotion && !overtime && (
            <Points {...grains} points={rolling} strokeWidth={3} color={SAND.darkGrain} />
          )}
        </Group>
      </Group>
      <RoundedRect
        rect={glass}
        style="stroke"
        strokeWidth={2}
        color={overtime ? palette.overtimeFill : palette.accent}
      />
    </Canvas>
  );
}
