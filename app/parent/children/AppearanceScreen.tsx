import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { Gradient } from '@/components/common/Backdrop';
import { ActionBar } from '@/components/ui/ActionBar';
import { Avatar } from '@/components/ui/Avatar';
import { AnimalChoices } from '@/components/ui/forms/AnimalChoices';
import { Chips } from '@/components/ui/forms/Chips';
import { PhotoButtons } from '@/components/ui/forms/PhotoButtons';
import { PictureChoices } from '@/components/ui/forms/PictureChoices';
import { Page, PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { Section } from '@/components/ui/Section';
import { RADIUS } from '@/constants/layout';
import { childPalette } from '@/constants/themes';
import { GRADIENT_KEYS, THEME_KEYS } from '@/domain/catalog';
import { useChild } from '@/hooks/useChild';
import { usePerform } from '@/hooks/usePerform';
import { changeAppearance, type Appearance } from '@/services/children';

import { LookPreview } from './LookPreview';

/** Every choice is saved as it is made. */
export function AppearanceScreen({ route }: ParentScreenProps<'Appearance'>): ReactElement {
  const { t } = useTranslation();
  const child = useChild(route.params.childId);
  const perform = usePerform();
  const change = (changes: Partial<Appearance>): void => void perform(changeAppearance, child.id, changes);

  return (
    <Page>
      <PageTitle
        title={t('appearance.title', { name: child.name })}
        picture={<Avatar child={child} size={40} />}
      />
      <PageBody>
        <LookPreview child={child} />
        <PictureChoices
          label={t('appearance.theme')}
          columns={6}
          options={THEME_KEYS}
          value={THEME_KEYS[child.themeId] ?? null}
          labelOf={(key) => t(`themes.${key}`)}
          pictureOf={(key, size) => {
            const { accent } = childPalette({ ...child, themeId: THEME_KEYS.indexOf(key) }, false);
            return <View style={[styles.swatch, { width: size, backgroundColor: accent }]} />;
          }}
          onChange={(key) => change({ themeId: THEME_KEYS.indexOf(key) })}
        />
        <PictureChoices
          label={t('appearance.gradient')}
          columns={6}
          options={GRADIENT_KEYS}
          value={GRADIENT_KEYS[child.gradientId] ?? null}
          labelOf={(key) => t(`gradients.${key}`)}
          pictureOf={(key, size) => (
            <View style={[styles.swatch, { width: size }]}>
              {[false, true].map((night) => (
                <Gradient
                  key={String(night)}
                  palette={childPalette({ ...child, gradientId: GRADIENT_KEYS.indexOf(key) }, night)}
                  style={night ? styles.nightPart : styles.dayPart}
                />
              ))}
            </View>
          )}
          onChange={(key) => change({ gradientId: GRADIENT_KEYS.indexOf(key) })}
        />
        <Section title={t('appearance.timer')}>
          <Chips
            label={t('appearance.timer')}
            options={['ring', 'bar'] as const}
            value={child.timerStyle}
            labelOf={(style) => t(`appearance.${style}`)}
            onChange={(timerStyle) => change({ timerStyle })}
          />
        </Section>
        <AnimalChoices value={child.animal} onChange={(animal) => change({ animal })} />
        <Section title={t('appearance.photo')}>
          <PhotoButtons path={child.avatarUri} onChange={(avatarUri) => change({ avatarUri })} />
        </Section>
      </PageBody>
      <ActionBar />
    </Page>
  );
}

const styles = StyleSheet.create({
  swatch: { flexDirection: 'row', aspectRatio: 1, borderRadius: RADIUS.parent, overflow: 'hidden' },
  dayPart: { flex: 2 },
  nightPart: { flex: 1 },
});
