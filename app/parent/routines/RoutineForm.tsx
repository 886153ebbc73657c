import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { Avatar } from '@/components/ui/Avatar';
import { FormError } from '@/components/ui/forms/FormRow';
import { Page, PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { withId } from '@/domain/lists';
import type { Routine, RoutineKind, RoutinePlan } from '@/domain/types';
import { useFamily } from '@/hooks/useFamily';
import { useIsCurrentRoute } from '@/hooks/useIsCurrentRoute';
import { usePerform } from '@/hooks/usePerform';
import { useViewport } from '@/hooks/useViewport';
import { deleteRoutine } from '@/services/routines';
import { confirmDeletion, confirmDiscard } from '@/stores/confirmation';

import { ItemList } from './ItemList';
import { ReminderBanner } from './ReminderBanner';
import { RoutineChooser } from './RoutineChooser';
import { RoutineFields } from './RoutineFields';
import { RoutineStarters } from './RoutineStarters';
import { RoutineSummary } from './RoutineSummary';
import { useActivityOutcomes } from './useActivityOutcomes';
import { useEditor } from './useEditor';
import { useRoutineForm } from './useRoutineForm';

interface RoutineFormProps {
  saved: RoutinePlan;
  /** The child's stored routines of this kind. */
  ofKind: Routine[];
  /** Without an id, it starts a new routine. */
  onShow: (routineId?: string) => void;
}

export function RoutineForm({ saved, ofKind, onShow }: RoutineFormProps): ReactElement | null {
  const { t } = useTranslation();
  const tabs = useNavigation<NavigationProp<Record<RoutineKind, undefined>>>();
  const { child, holdUnsaved, handOver } = useEditor();
  const { compact } = useViewport();
  const { library } = useFamily();
  const perform = usePerform();
  const scroller = useAnimatedRef<ScrollView>();

  const form = useRoutineForm(saved, function showErrors() {
    tabs.navigate(saved.kind);
    scroller.current?.scrollTo({ y: 0 });
  });
  const { plan, unsaved } = form;
  useActivityOutcomes(form);

  const saveLatest = useEffectEvent(form.save);
  useEffect(() => (unsaved ? holdUnsaved(() => saveLatest()) : undefined), [unsaved, holdUnsaved]);

  const show = async (routineId?: string): Promise<void> => {
    if (routineId !== plan.id && (!unsaved || (await confirmDiscard()))) onShow(routineId);
  };

  const remove = async (): Promise<void> => {
    if (!(await confirmDeletion(saved.name, t('routine.deleteMessage')))) return;
    if (await perform(deleteRoutine, plan.id)) onShow(ofKind.find((other) => other.id !== plan.id)?.id);
  };

  if (!useIsCurrentRoute()) return null;
  const summary = plan.items.length > 0 && <RoutineSummary form={form} />;
  const ready = !unsaved && child.routines.some((routine) => routine.active);
  return (
    <Page>
      <PageTitle
        title={t('routine.title', { name: child.name })}
        picture={!compact && <Avatar child={child} size={40} />}
      >
        <Button
          surface={ready ? 'filled' : 'outline'}
          icon={Play}
          label={t('routine.handOverTo', { name: child.name })}
          caption={t('routine.handOver')}
          onPress={handOver}
          style={styles.handOver}
        />
      </PageTitle>
      <PageBody ref={scroller}>
        <ReminderBanner childId={child.id} />
        <RoutineChooser routines={ofKind} shown={saved} onShow={show} />
        {plan.items.length === 0 && <RoutineStarters form={form} />}
        <RoutineFields form={form} />
        <FormError message={form.errors.items?.message} />
        {compact && summary}
        <ItemList
          childId={child.id}
          routineId={plan.id}
          items={plan.items}
          startTime={plan.startTime}
          animal={child.animal}
          library={library}
          setItems={form.setItems}
          scroller={scroller}
        />
      </PageBody>
      {!compact && summary}
      <ActionBar
        onSave={form.save}
        removal={withId(ofKind, plan.id) && { label: t('routine.delete'), onPress: remove }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ handOver: { maxWidth: '50%' } });
