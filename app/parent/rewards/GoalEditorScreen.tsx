import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { Art } from '@/components/art/Art';
import { REWARD_DRAWINGS } from '@/components/art/pictures';
import { ActionBar } from '@/components/ui/ActionBar';
import { PictureFields } from '@/components/ui/forms/PictureFields';
import { TextRow } from '@/components/ui/forms/TextRow';
import { GoalPicture } from '@/components/ui/GoalPicture';
import { Page, PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { REWARD_PICTURES } from '@/domain/catalog';
import { NUMBER_RULES, parseWholeNumber, TEXT_RULES } from '@/domain/input';
import { withId } from '@/domain/lists';
import { useChild } from '@/hooks/useChild';
import { useDevice } from '@/hooks/useDevice';
import { usePerform } from '@/hooks/usePerform';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { deleteGoal, saveGoal } from '@/services/rewards';
import { confirmDeletion } from '@/stores/confirmation';

const USUAL_COST = 30;

export function GoalEditorScreen({ route: { params } }: ParentScreenProps<'GoalEditor'>): ReactElement {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const child = useChild(params.childId);
  const perform = usePerform();
  const [edited] = useState(() => withId(child.goals, params.goalId));
  const [id] = useState(() => edited?.id ?? newId());

  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      rewardName: edited?.rewardName ?? '',
      starCost: String(edited?.starCost ?? USUAL_COST),
      pictureKey: edited?.pictureKey ?? 'gift',
      rewardImageUri: edited?.rewardImageUri ?? null,
    },
  });
  const rewardName = useWatch({ control, name: 'rewardName' });
  const picture = useController({ control, name: 'pictureKey' }).field;
  const photo = useController({ control, name: 'rewardImageUri' }).field;
  const leave = useUnsavedGuard(formState.isDirty);

  const save = handleSubmit(async (values) => {
    const goal = { ...values, id, childId: child.id, starCost: parseWholeNumber(values.starCost) };
    if (await perform(saveGoal, goal)) leave();
  });

  const remove = async (name: string): Promise<void> => {
    if ((await confirmDeletion(name, t('goals.deleteMessage'))) && (await perform(deleteGoal, id))) leave();
  };

  return (
    <Page>
      <PageTitle title={t(edited ? 'goals.editTitle' : 'goals.add')}>
        <GoalPicture goal={{ pictureKey: picture.value, rewardImageUri: photo.value }} size={56} />
      </PageTitle>
      <PageBody>
        <TextRow
          control={control}
          name="rewardName"
          label={t('goals.reward')}
          rule={TEXT_RULES.name}
          autoFocus={!edited}
        />
        <TextRow control={control} name="starCost" label={t('activity.stars')} rule={NUMBER_RULES.starCost} />
        <PictureFields
          photo={photo}
          newName={edited ? null : rewardName}
          label={t('common.picture')}
          columns={4}
          options={REWARD_PICTURES}
          value={picture.value}
          labelOf={(key) => t(`rewardPictures.${key}`)}
          pictureOf={(key, size) => <Art drawing={REWARD_DRAWINGS[key]} size={size * 0.85} />}
          onChange={picture.onChange}
        />
      </PageBody>
      <ActionBar
        onSave={save}
        removal={edited && { label: t('goals.delete'), onPress: () => remove(edited.rewardName) }}
      />
    </Page>
  );
}
