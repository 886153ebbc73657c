import { Canvas, Circle, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Step } from '@/domain/types';
import { useLook } from '@/hooks/useLook';

import { useTimerLevel } from './useTimerLevel';

/** Empties clockwise from the top, as a clock's hand would sweep it, and fills with orange in overtime. */
export function TimerRing({ step, size }: { step: Step; size: number }): ReactElement {
  const { palette } = useLook();
  const { overtime, level } = useTimerLevel(step);
  const start = useDerivedValue(() => (overtime ? 0 : 1 - level.get()));
  const end = useDerivedValue(() => (overtime ? level.get() : 1));

  const centre = size / 2;
  const strokeWidth = size * 0.075;
  const radius = centre - strokeWidth / 2 - 1;
  const halfTurn = `a ${radius} ${radius} 0 0 1 0`;
  const circle = `M ${centre} ${centre - radius} ${halfTurn} ${2 * radius} ${halfTurn} ${-2 * radius}`;
  const stroke = { path: circle, style: 'stroke', strokeWidth } as const;

  return (
    <Canvas style={{ width: size, height: size }}>
      <Circle cx={centre} cy={centre} r={radius - strokeWidth / 2} color={palette.card} />
      <Path {...stroke} color={overtime ? palette.overtimeTrack : palette.track} />
      <Path
        {...stroke}
        strokeCap="round"
        start={start}
        end={end}
        color={overtime ? palette.overtimeFill : palette.accent}
      />
    </Canvas>
  );
}
