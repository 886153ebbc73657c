import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Page, PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { hasDayOff, shareDoneToday } from '@/domain/agenda';
import { useFamily } from '@/hooks/useFamily';

import { ChildCard } from './ChildCard';

export function ChildrenScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const { children, readAt } = useFamily();
  return (
    <Page>
      <PageTitle title={t('tabs.children')} />
      <PageBody>
        {children.map((child) => (
          <ChildCard
            key={child.id}
            child={child}
            share={shareDoneToday(child, readAt)}
            dayOff={hasDayOff(child, readAt)}
          />
        ))}
      </PageBody>
      <Button icon={Plus} label={t('children.add')} onPress={() => navigation.navigate('ChildEditor', {})} />
    </Page>
  );
}
