import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoxStyleProps } from '@/components/common/Box';
import { Figure } from '@/components/common/Figure';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { activeGoal } from '@/domain/rewards';
import type { Goal, Profile } from '@/domain/types';
import { useViewport } from '@/hooks/useViewport';

import { GoalPicture } from './GoalPicture';

interface GoalProgressProps extends BoxStyleProps {
  goal: Goal;
  starBalance: number;
  children?: ReactNode;
}

export function GoalProgress({ goal, starBalance, children, ...box }: GoalProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Figure
      row
      label={t('home.goal', { name: goal.rewardName, have: starBalance, cost: goal.starCost })}
      {...box}
    >
      <ProgressBar share={starBalance / goal.starCost} />
      <Text strong>{`${Math.min(starBalance, goal.starCost)}/${goal.starCost}`}</Text>
      {children}
    </Figure>
  );
}

/** How far a child is toward their active goal. Nothing, without one. */
export function GoalBar({ child }: { child: Profile }): ReactElement | null {
  const { compact } = useViewport();
  const goal = activeGoal(child.goals);
  if (!goal) return null;
  return (
    <GoalProgress
      goal={goal}
      starBalance={child.starBalance}
      surface="tint"
      padding={compact ? 'small' : 'medium'}
    >
      <GoalPicture goal={goal} size={compact ? 32 : 40} />
    </GoalProgress>
  );
}
