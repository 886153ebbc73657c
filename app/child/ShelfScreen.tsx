import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Art, type Drawing } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { GoalProgress } from '@/components/ui/GoalBar';
import { GoalPicture } from '@/components/ui/GoalPicture';
import { Message } from '@/components/ui/Message';
import { RowText } from '@/components/ui/RowText';
import { Tick } from '@/components/ui/Tick';
import { withId } from '@/domain/lists';
import { isAwaited, latestAnswers, starsNeeded } from '@/domain/rewards';
import type { Claim, Goal, Profile } from '@/domain/types';
import { useChild } from '@/hooks/useChild';
import { usePerform } from '@/hooks/usePerform';
import { askForReward } from '@/services/rewards';

import { SidePage } from './SidePage';

function Notice({ picture, text }: { picture: Drawing; text: string }): ReactElement {
  return (
    <Box row surface="tint" padding="medium" gap="medium">
      <Art drawing={picture} size={40} />
      <Text grow>{text}</Text>
    </Box>
  );
}

function Answer({ claim: { state, rewardName: name }, goal }: { claim: Claim; goal?: Goal }): ReactElement {
  const { t } = useTranslation();
  if (state === 'declined') return <Notice picture={PICTURES.heart} text={t('shelf.declined', { name })} />;
  return (
    <Box centered surface="highlight" padding="medium">
      <Box row gap="large">
        <Art drawing={PICTURES.party} size={56} />
        {goal && <GoalPicture goal={goal} size={104} />}
      </Box>
      <Text centered>{t('shelf.approved', { name })}</Text>
      <Tick size={40} />
    </Box>
  );
}

function ShelfGoal({ child, goal }: { child: Profile; goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const perform = usePerform();
  const needed = starsNeeded(goal, child.starBalance);
  return (
    <Box surface="card" padding="medium" gap="medium" role="group" aria-label={goal.rewardName}>
      <Box row gap="medium">
        <GoalPicture goal={goal} size={76} />
        <RowText
          title={goal.rewardName}
          detail={needed > 0 ? t('shelf.needed', { count: needed }) : t('shelf.enough')}
        />
      </Box>
      <GoalProgress goal={goal} starBalance={child.starBalance}>
        <Art drawing={PICTURES.star} size={26} />
      </GoalProgress>
      {isAwaited(goal, child.claims) ? (
        <Notice picture={PICTURES.hourglass} text={t('shelf.waiting')} />
      ) : (
        <Button
          surface={needed > 0 ? 'outline' : 'filled'}
          disabled={needed > 0}
          picture={PICTURES.gift}
          label={t('shelf.ask')}
          onPress={() => perform(askForReward, goal.id)}
        />
      )}
    </Box>
  );
}

export function ShelfScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useChild();
  return (
    <SidePage child={child} title={t('home.rewards')} picture={PICTURES.gift}>
      {latestAnswers(child.claims).map((claim) => (
        <Answer key={claim.id} claim={claim} goal={withId(child.goals, claim.goalId)} />
      ))}
      {child.goals.map((goal) => (
        <ShelfGoal key={goal.id} child={child} goal={goal} />
      ))}
      {child.goals.length === 0 && (
        <Message picture={PICTURES.gift} title={t('shelf.empty')} text={t('shelf.emptyHint')} />
      )}
    </SidePage>
  );
}
