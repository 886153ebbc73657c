import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { ActionBar } from '@/components/ui/ActionBar';
import { Page } from '@/components/ui/Page';
import { BUILT_IN_ACTIVITIES } from '@/domain/catalog';
import { parseWholeNumber } from '@/domain/input';
import { isBuiltIn, itemFor, routinesUsing } from '@/domain/library';
import { withId } from '@/domain/lists';
import type { ActivityTemplate } from '@/domain/types';
import { useChild } from '@/hooks/useChild';
import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';
import { usePerform } from '@/hooks/usePerform';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { deleteActivity, saveActivity } from '@/services/library';
import { reportActivity } from '@/stores/activityOutcome';
import { confirmDeletion } from '@/stores/confirmation';

import { ActivityFields, type ActivityValues } from './ActivityFields';

export function ActivityEditorScreen({
  navigation,
  route,
}: ParentScreenProps<'ActivityEditor'>): ReactElement {
  const { childId, routineId, item, templateId, name } = route.params;
  const { t } = useTranslation();
  const { newId } = useDevice();
  const { library, children } = useFamily();
  const { animal } = useChild(childId);
  const perform = usePerform();
  const [edited] = useState(() => withId(library, item?.templateId ?? templateId));
  const [ids] = useState(() => ({ activity: edited?.id ?? newId(), item: item?.id ?? newId() }));

  const { minutes, stars } = item ?? (edited ? itemFor(edited, ids.item) : BUILT_IN_ACTIVITIES.anything);
  const { control, handleSubmit, formState } = useForm<ActivityValues>({
    defaultValues: {
      name: edited?.name ?? name ?? '',
      minutes: String(minutes),
      stars,
      spokenLabel: edited?.spokenLabel ?? '',
      animationKey: edited?.animationKey ?? 'anything',
      imageUri: edited?.imageUri ?? null,
    },
  });
  const leave = useUnsavedGuard(formState.isDirty);

  const save = handleSubmit(async ({ minutes, stars, ...face }) => {
    const activity = {
      ...face,
      id: ids.activity,
      defaultMinutes: parseWholeNumber(minutes),
      defaultStars: stars,
    };
    if (!(await perform(saveActivity, activity))) return;
    if (templateId) return leave();
    leave(() => {
      navigation.popTo('RoutineEditor', { childId });
      reportActivity({ kind: 'saved', routineId, item: itemFor(activity, ids.item) });
    });
  });

  const removeFromRoutine = (): void => {
    reportActivity({ kind: 'removed', itemId: ids.item });
    leave();
  };

  const deleteFromLibrary = async (activity: ActivityTemplate): Promise<void> => {
    const users = children.flatMap((child) =>
      routinesUsing(child.routines, activity.id).map((routine) => `${routine.name} (${child.name})`),
    );
    const effect =
      users.length > 0 ? t('library.deleteUsed', { routines: users.join(', ') }) : t('library.deleteUnused');
    const message = isBuiltIn(activity) ? `${effect} ${t('library.builtInStays')}` : effect;
    if (!(await confirmDeletion(activity.name, message)) || !(await perform(deleteActivity, activity.id)))
      return;
    reportActivity({ kind: 'deleted', templateId: activity.id });
    leave();
  };

  const removal = item
    ? { label: t('activity.remove'), onPress: removeFromRoutine }
    : edited && { label: t('library.delete'), onPress: () => deleteFromLibrary(edited) };

  return (
    <Page>
      <ActivityFields isNew={!edited} control={control} animal={animal} />
      <ActionBar onSave={save} removal={removal} />
    </Page>
  );
}
