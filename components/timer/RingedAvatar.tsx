import type { ReactElement } from 'react';

import { SmallRing } from '@/components/common/SmallRing';
import { Avatar } from '@/components/ui/Avatar';
import { TARGET } from '@/constants/layout';
import { childPalette } from '@/constants/themes';
import type { Child, Step } from '@/domain/types';
import { useLook } from '@/hooks/useLook';

import { useTimerLevel } from './useTimerLevel';

const AVATAR_SIZE = TARGET.child - 10;

function RunningRing({
  step,
  color,
  children,
}: {
  step: Step;
  color: string;
  children: ReactElement;
}): ReactElement {
  const { overtimeFill } = useLook().palette;
  const { overtime, level } = useTimerLevel(step);
  return (
    <SmallRing size={TARGET.child} share={overtime ? 1 : level} color={overtime ? overtimeFill : color}>
      {children}
    </SmallRing>
  );
}

/** A child's avatar in a ring of their own colour, which is their timer while a step is running. */
export function RingedAvatar({ child, step }: { child: Child; step: Step | undefined }): ReactElement {
  const color = childPalette(child, useLook().palette.night).accent;
  const avatar = <Avatar child={child} size={AVATAR_SIZE} />;
  return step ? (
    <RunningRing step={step} color={color}>
      {avatar}
    </RunningRing>
  ) : (
    <SmallRing size={TARGET.child} share={1} color={color}>
      {avatar}
    </SmallRing>
  );
}
