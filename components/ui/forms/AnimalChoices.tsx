import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ANIMAL_FACES } from '@/components/art/animals';
import { Art } from '@/components/art/Art';
import { ANIMALS, type Animal } from '@/domain/catalog';

import { PictureChoices } from './PictureChoices';

export function AnimalChoices(choice: { value: Animal; onChange: (animal: Animal) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PictureChoices
      label={t('children.animal')}
      columns={5}
      options={ANIMALS}
      labelOf={(animal) => t(`animals.${animal}`)}
      pictureOf={(animal, size) => <Art drawing={ANIMAL_FACES[animal]} size={size} />}
      {...choice}
    />
  );
}
