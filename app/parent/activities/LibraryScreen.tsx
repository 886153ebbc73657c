import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { PICTURES } from '@/components/art/pictures';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Tappable } from '@/components/common/Tappable';
import { ActionBar } from '@/components/ui/ActionBar';
import { ActivityLine } from '@/components/ui/ActivityLine';
import { EvenRow } from '@/components/ui/EvenRow';
import { FormRow } from '@/components/ui/forms/FormRow';
import { Message } from '@/components/ui/Message';
import { Page } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { SPACE } from '@/constants/layout';
import { itemFor, searchLibrary } from '@/domain/library';
import type { ActivityTemplate } from '@/domain/types';
import { useChild } from '@/hooks/useChild';
import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';
import { reportActivity } from '@/stores/activityOutcome';

export function LibraryScreen({ navigation, route: { params } }: ParentScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const { library } = useFamily();
  const { animal } = useChild(params.childId);
  const [search, setSearch] = useState('');
  // One id for the visit, so that a double tap adds one item.
  const [itemId] = useState(useDevice().newId);

  const pick = (activity: ActivityTemplate): void => {
    reportActivity({ kind: 'picked', routineId: params.routineId, item: itemFor(activity, itemId) });
    navigation.popTo('RoutineEditor', { childId: params.childId });
  };

  const row = (activity: ActivityTemplate): ReactElement => (
    <EvenRow>
      <Tappable
        row
        grow
        surface="tint"
        padding="small"
        label={t('library.add', { name: activity.name })}
        onPress={() => pick(activity)}
      >
        <ActivityLine
          activity={activity}
          animal={animal}
          detail={t('common.minutes', { minutes: activity.defaultMinutes })}
          stars={activity.defaultStars}
        />
      </Tappable>
      <Button
        icon={Pencil}
        caption={null}
        label={t('common.editNamed', { name: activity.name })}
        onPress={() => navigation.navigate('ActivityEditor', { ...params, templateId: activity.id })}
      />
    </EvenRow>
  );

  return (
    <Page>
      <PageTitle title={t('library.title')} />
      <FormRow label={t('library.search')}>
        <Field
          label={t('library.search')}
          enterKeyHint="search"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      </FormRow>
      <FlatList
        data={searchLibrary(library, search)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.rows}
        renderItem={({ item }) => row(item)}
        ListEmptyComponent={
          <Message
            picture={PICTURES.magnifier}
            title={t('library.noMatch')}
            text={t('library.noMatchHint')}
          />
        }
      />
      <ActionBar>
        <Button
          grow
          surface="filled"
          icon={Plus}
          label={t('library.create')}
          onPress={() => navigation.navigate('ActivityEditor', { ...params, name: search })}
        />
      </ActionBar>
    </Page>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, rows: { flexGrow: 1, gap: SPACE.tiny } });
