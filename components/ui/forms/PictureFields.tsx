import { useEffect, useEffectEvent, useRef, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { closestByName } from '@/domain/input';

import { PhotoButtons } from './PhotoButtons';
import { PictureChoices } from './PictureChoices';

interface PictureFieldsProps<Key extends string> extends ComponentProps<typeof PictureChoices<Key>> {
  value: Key;
  photo: { value: string | null; onChange: (path: string | null) => void };
  /** The name of something new. A child tells things apart by picture, so it follows this until one is picked. */
  newName: string | null;
}

/** A photo, or else one of the built-in pictures. */
export function PictureFields<Key extends string>({
  photo,
  newName,
  value,
  onChange,
  ...choices
}: PictureFieldsProps<Key>): ReactElement {
  const { t } = useTranslation();
  const unpicked = useRef<Key | null>(value);

  const follow = useEffectEvent((name: string) => {
    const closest =
      unpicked.current && (closestByName(name, choices.options, choices.labelOf) ?? unpicked.current);
    if (closest && closest !== value) onChange(closest);
  });
  useEffect(() => {
    if (newName !== null) follow(newName);
  }, [newName]);

  const pick = (key: Key): void => {
    unpicked.current = null;
    onChange(key);
    photo.onChange(null);
  };

  return (
    <>
      <Section title={t('photo.title')}>
        <PhotoButtons path={photo.value} onChange={photo.onChange} />
      </Section>
      <PictureChoices {...choices} value={photo.value === null ? value : null} onChange={pick} />
    </>
  );
}
