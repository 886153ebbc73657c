import House from 'lucide-react-native/icons/house';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goHome } from '@/app/navigation/places';
import { Art, type Drawing } from '@/components/art/Art';
import { MainAction } from '@/components/ui/MainAction';
import { PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { agendaOf } from '@/domain/agenda';
import type { Profile } from '@/domain/types';
import { useFamily } from '@/hooks/useFamily';
import { useJustAppeared } from '@/hooks/useJustAppeared';

import { ChildPage } from './ChildPage';

interface SidePageProps {
  child: Profile;
  title: string;
  picture: Drawing;
}

/** A page one tap from Child Home. Left open, it gives way when a routine begins. */
export function SidePage({
  child,
  title,
  picture,
  children,
}: PropsWithChildren<SidePageProps>): ReactElement {
  const { t } = useTranslation();
  const justAppeared = useJustAppeared();
  const { current } = agendaOf(child, useFamily());
  const [runIdOnArrival] = useState(current?.id);
  const routineBegan = current !== undefined && current.id !== runIdOnArrival;

  useEffect(() => {
    if (routineBegan) goHome();
  }, [routineBegan]);

  return (
    <ChildPage child={child} run={current}>
      <PageTitle title={title} picture={<Art drawing={picture} size={40} />} />
      <PageBody>{children}</PageBody>
      <MainAction icon={House} label={t('common.home')} deaf={justAppeared} onPress={goHome} />
    </ChildPage>
  );
}
