import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { SetupSteps } from '@/app/onboarding/SetupSteps';
import { Text } from '@/components/common/Text';
import { ActionBar } from '@/components/ui/ActionBar';
import { FillingScene } from '@/components/ui/FillingScene';
import { AnimalChoices } from '@/components/ui/forms/AnimalChoices';
import { TextRow } from '@/components/ui/forms/TextRow';
import { Page, PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { ANIMALS } from '@/domain/catalog';
import { TEXT_RULES } from '@/domain/input';
import { withId } from '@/domain/lists';
import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';
import { usePerform } from '@/hooks/usePerform';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { saveChild } from '@/services/children';
import { unlockGate } from '@/stores/gate';

export function ChildEditorScreen({ navigation, route }: ParentScreenProps<'ChildEditor'>): ReactElement {
  const { t } = useTranslation();
  const { newId, clock } = useDevice();
  const { children } = useFamily();
  const perform = usePerform();
  const edited = withId(children, route.params.childId);
  // The id is fixed before saving, so that a second tap on Save can't make twins.
  const [childId] = useState(() => edited?.id ?? newId());
  const [isFirst] = useState(children.length === 0);

  const freeAnimal =
    ANIMALS.find((animal) => children.every((child) => child.animal !== animal)) ?? ANIMALS[0];
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: edited?.name ?? '', animal: edited?.animal ?? freeAnimal },
  });
  const animal = useController({ control, name: 'animal' }).field;
  const leave = useUnsavedGuard(formState.isDirty);

  const save = handleSubmit(async (values) => {
    // The gate comes into being with the first child, and must not shut on the parent who is setting up.
    if (isFirst) unlockGate(clock.now());
    if (!(await perform(saveChild, { id: childId, ...values }))) return;
    if (edited) return leave();
    const next = { name: isFirst ? 'AskReminders' : 'RoutineEditor', params: { childId } } as const;
    leave(() => navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, next] }));
  });

  return (
    <Page>
      {isFirst && <SetupSteps current="child" />}
      <PageTitle title={edited ? t('common.editNamed', { name: edited.name }) : t('setup.createChild')} />
      <PageBody>
        <TextRow
          control={control}
          name="name"
          label={t('common.name')}
          rule={TEXT_RULES.childName}
          autoFocus={!edited}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <AnimalChoices value={animal.value} onChange={animal.onChange} />
        <Text size="caption" tone="muted">
          {t('children.animalHint')}
        </Text>
        <FillingScene sceneKey="brushTeeth" animal={animal.value} moving />
      </PageBody>
      <ActionBar onSave={save} saveLabel={edited ? undefined : t('common.continue')} />
    </Page>
  );
}
