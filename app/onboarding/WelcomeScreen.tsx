import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { Art } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Scene } from '@/components/scenes/Scene';
import { Page, PageBody } from '@/components/ui/Page';
import { useViewport } from '@/hooks/useViewport';

const PROMISES = [
  { key: 'plan', picture: PICTURES.alarmClock },
  { key: 'follow', picture: PICTURES.star },
  { key: 'private', picture: PICTURES.padlock },
] as const;

export function WelcomeScreen({ navigation }: ParentScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { height, compact } = useViewport();
  return (
    <Page>
      <PageBody centered>
        <Box centered>
          <Scene sceneKey="welcome" animal="fox" size={height * (compact ? 0.3 : 0.34)} moving />
          <Text centered strong role="heading" size={compact ? 'title' : 'display'}>
            {t('setup.welcome')}
          </Text>
          <Text centered tone="muted">
            {t('setup.tagline')}
          </Text>
        </Box>
        <Box gap="tiny">
          {PROMISES.map(({ key, picture }) => (
            <Box key={key} row surface="tint" gap="medium" padding="medium">
              <Art drawing={picture} size={28} />
              <Text grow>{t(`setup.${key}`)}</Text>
            </Box>
          ))}
        </Box>
      </PageBody>
      <Button
        surface="filled"
        label={t('setup.createChild')}
        onPress={() => navigation.navigate('ChildEditor', {})}
      />
    </Page>
  );
}
