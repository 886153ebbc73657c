import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentNavigation } from '@/app/navigation/routes';
import { useChildChooser } from '@/app/parent/useChildChooser';
import { PICTURES } from '@/components/art/pictures';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { EvenRow } from '@/components/ui/EvenRow';
import { GoalPicture } from '@/components/ui/GoalPicture';
import { Message } from '@/components/ui/Message';
import { Page, PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { RowText } from '@/components/ui/RowText';
import { Section } from '@/components/ui/Section';
import { withId } from '@/domain/lists';
import { isPending } from '@/domain/rewards';
import type { Goal } from '@/domain/types';
import { useFamily } from '@/hooks/useFamily';
import { usePerform } from '@/hooks/usePerform';
import { chooseActiveGoal } from '@/services/rewards';

import { ClaimCard } from './ClaimCard';

function GoalRow({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const perform = usePerform();
  const name = goal.rewardName;
  const cost = t('common.stars', { count: goal.starCost });
  return (
    <EvenRow>
      <Tappable
        row
        grow
        surface="tint"
        padding="small"
        label={t('common.editNamed', { name })}
        onPress={() => navigation.navigate('GoalEditor', { childId: goal.childId, goalId: goal.id })}
      >
        <GoalPicture goal={goal} size={44} />
        <RowText title={name} detail={goal.active ? `${cost} · ${t('goals.shownOnHome')}` : cost} />
        <Icon icon={ChevronRight} tone="text" />
      </Tappable>
      <Button
        stacked
        role="radio"
        aria-checked={goal.active}
        surface={goal.active ? 'filled' : 'outline'}
        icon={Target}
        caption={t(goal.active ? 'goals.active' : 'goals.choose')}
        label={t('goals.makeActive', { name })}
        onPress={() => perform(chooseActiveGoal, goal.id)}
      />
    </EvenRow>
  );
}

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const claims = useFamily().children.flatMap((asker) => asker.claims);
  // An answered claim keeps its place for this visit, or a double tap would answer the one that moved up.
  const [answeredEarlier] = useState(() => claims.filter((claim) => !isPending(claim)));
  const shown = claims
    .filter((claim) => !withId(answeredEarlier, claim.id))
    .sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));
  const [child, chooser] = useChildChooser();
  return (
    <Page>
      <PageTitle title={t('goals.title')} />
      <PageBody>
        {shown.map((claim) => (
          <ClaimCard key={claim.id} claim={claim} />
        ))}
        {chooser}
        {child.goals.length > 0 ? (
          <Section title={`${child.name} · ${t('common.stars', { count: child.starBalance })}`}>
            {child.goals.map((goal) => (
              <GoalRow key={goal.id} goal={goal} />
            ))}
          </Section>
        ) : (
          <Message
            picture={PICTURES.gift}
            title={t('goals.empty')}
            text={t('goals.emptyHint', { name: child.name })}
          />
        )}
      </PageBody>
      <Button
        icon={Plus}
        label={t('goals.add')}
        onPress={() => navigation.navigate('GoalEditor', { childId: child.id })}
      />
    </Page>
  );
}
