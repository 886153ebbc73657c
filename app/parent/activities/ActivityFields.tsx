import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Scene } from '@/components/scenes/Scene';
import { ActivityPicture } from '@/components/ui/ActivityPicture';
import { Chips } from '@/components/ui/forms/Chips';
import { PictureFields } from '@/components/ui/forms/PictureFields';
import { TextRow } from '@/components/ui/forms/TextRow';
import { PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { Section } from '@/components/ui/Section';
import { SCENE_KEYS, type Animal, type SceneKey } from '@/domain/catalog';
import { cleanText, NUMBER_RULES, STAR_VALUES, TEXT_RULES } from '@/domain/input';
import { useFamily } from '@/hooks/useFamily';
import { useViewport } from '@/hooks/useViewport';
import { useVoice } from '@/hooks/useVoice';

export interface ActivityValues {
  name: string;
  minutes: string;
  stars: number;
  spokenLabel: string;
  animationKey: SceneKey;
  imageUri: string | null;
}

function ListenButton({ control }: { control: Control<ActivityValues> }): ReactElement | null {
  const { t } = useTranslation();
  const { say } = useVoice();
  const [name, typedLabel] = useWatch({ control, name: ['name', 'spokenLabel'] });
  if (!useFamily().settings.soundOn) return null;
  return (
    <Button
      icon={Volume}
      caption={null}
      label={t('activity.listen')}
      onPress={() => say({ name, spokenLabel: cleanText(typedLabel) || null })}
    />
  );
}

interface ActivityFieldsProps {
  isNew: boolean;
  control: Control<ActivityValues>;
  animal: Animal;
}

export function ActivityFields({ isNew, control, animal }: ActivityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { compact } = useViewport();
  const name = useWatch({ control, name: 'name' });
  const stars = useController({ control, name: 'stars' }).field;
  const scene = useController({ control, name: 'animationKey' }).field;
  const photo = useController({ control, name: 'imageUri' }).field;
  return (
    <>
      <PageTitle title={t(isNew ? 'library.create' : 'activity.editTitle')}>
        <Box surface="card" padding="tiny">
          <ActivityPicture
            activity={{ animationKey: scene.value, imageUri: photo.value }}
            animal={animal}
            size={compact ? 56 : 104}
            moving
          />
        </Box>
      </PageTitle>
      <PageBody>
        <TextRow control={control} name="name" label={t('common.name')} rule={TEXT_RULES.name} />
        <TextRow control={control} name="minutes" label={t('activity.minutes')} rule={NUMBER_RULES.minutes} />
        <TextRow
          control={control}
          name="spokenLabel"
          label={t('activity.spokenLabel')}
          placeholder={t('activity.spokenHint')}
          rule={TEXT_RULES.spokenLabel}
        >
          <ListenButton control={control} />
        </TextRow>
        <Section title={t('activity.stars')}>
          <Chips
            label={t('activity.stars')}
            options={STAR_VALUES}
            value={stars.value}
            labelOf={String}
            onChange={stars.onChange}
          />
        </Section>
        <PictureFields
          photo={photo}
          newName={isNew ? name : null}
          label={t('activity.animation')}
          columns={4}
          options={SCENE_KEYS}
          value={scene.value}
          labelOf={(key) => t(`activities.${key}`)}
          pictureOf={(key, size) => <Scene sceneKey={key} animal={animal} size={size} />}
          onChange={scene.onChange}
        />
      </PageBody>
    </>
  );
}
