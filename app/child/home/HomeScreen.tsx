import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildHeader } from '@/app/child/ChildHeader';
import { ChildPage } from '@/app/child/ChildPage';
import type { RootRoutes } from '@/app/navigation/routes';
import { PICTURES } from '@/components/art/pictures';
import { Button } from '@/components/common/Button';
import { EvenRow } from '@/components/ui/EvenRow';
import { GoalBar } from '@/components/ui/GoalBar';
import { agendaOf } from '@/domain/agenda';
import { useChild } from '@/hooks/useChild';
import { useFamily } from '@/hooks/useFamily';

import { OfferedRun } from './OfferedRun';
import { RestView } from './RestView';
import { RoutineCards } from './RoutineCards';

export function HomeScreen({ navigation, route }: BottomTabScreenProps<RootRoutes, 'Home'>): ReactElement {
  const { t } = useTranslation();
  const child = useChild();
  const { current, offered, rest } = agendaOf(child, useFamily(), route.params?.routineId);
  const offers = offered.map((run, index) => (
    <OfferedRun key={run.id} child={child} run={run} main={!current && index === 0} />
  ));

  return (
    <ChildPage child={child} run={current}>
      <ChildHeader child={child} />
      {current ? (
        <RoutineCards child={child} run={current} offers={offers} />
      ) : (
        <RestView child={child} rest={rest} offers={offers} />
      )}
      <GoalBar child={child} />
      <EvenRow>
        <Button
          grow
          picture={PICTURES.trophy}
          label={t('home.progress')}
          onPress={() => navigation.navigate('Progress')}
        />
        <Button
          grow
          picture={PICTURES.gift}
          label={t('home.rewards')}
          onPress={() => navigation.navigate('Shelf')}
        />
      </EvenRow>
    </ChildPage>
  );
}
