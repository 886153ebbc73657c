import Constants from 'expo-constants';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Chips } from '@/components/ui/forms/Chips';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { Page, PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { Section } from '@/components/ui/Section';
import { LANGUAGES, LEAD_MINUTES, type Settings } from '@/domain/types';
import { phoneLanguage } from '@/hooks/phoneLocale';
import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';
import { usePerform } from '@/hooks/usePerform';
import { changeSettings, deleteAllData } from '@/services/settings';
import { confirm } from '@/stores/confirmation';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { openExactAlarms } = useDevice().systemSettings;
  const { settings } = useFamily();
  const perform = usePerform();
  const change = (changes: Partial<Settings>): void => void perform(changeSettings, changes);

  const deleteEverything = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAllConfirm'),
      destructive: true,
    });
    if (confirmed) await perform(deleteAllData, phoneLanguage());
  };

  return (
    <Page>
      <PageTitle title={t('tabs.settings')} />
      <PageBody>
        <SwitchRow
          label={t('settings.sound')}
          value={settings.soundOn}
          onChange={(soundOn) => change({ soundOn })}
        />
        <SwitchRow
          label={t('settings.gate')}
          value={settings.gateOn}
          onChange={(gateOn) => change({ gateOn })}
        />
        <SwitchRow
          label={t('settings.harder')}
          value={settings.harderGate}
          onChange={(harderGate) => change({ harderGate })}
        />
        <Section title={t('settings.language')}>
          <Chips
            label={t('settings.language')}
            options={LANGUAGES}
            value={settings.language}
            labelOf={(language) => t(`languages.${language}`)}
            onChange={(language) => change({ language })}
          />
        </Section>
        <Section title={t('settings.lead')}>
          <Chips
            label={t('settings.lead')}
            options={LEAD_MINUTES}
            value={settings.leadMinutes}
            labelOf={(minutes) => t('common.minutes', { minutes })}
            onChange={(leadMinutes) => change({ leadMinutes })}
          />
          {openExactAlarms && (
            <>
              <Button icon={AlarmClock} label={t('setup.allowExact')} onPress={openExactAlarms} />
              <Text size="caption" tone="muted">
                {t('setup.exactMessage')}
              </Text>
            </>
          )}
        </Section>
        <Section title={t('settings.about')}>
          <Box surface="tint" padding="medium">
            <Text strong>{t('settings.version', { version: Constants.expoConfig?.version })}</Text>
            <Text size="caption">{t('settings.privacy')}</Text>
            <Text size="caption" tone="muted">
              {t('settings.credits')}
            </Text>
          </Box>
        </Section>
        <Button surface="danger" icon={Trash} label={t('settings.deleteAll')} onPress={deleteEverything} />
      </PageBody>
    </Page>
  );
}
