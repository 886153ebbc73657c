import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { PICTURES } from '@/components/art/pictures';
import { Button } from '@/components/common/Button';
import { Message, type MessageProps } from '@/components/ui/Message';
import { Page, PageBody } from '@/components/ui/Page';
import { useAskForReminders } from '@/hooks/useAskForReminders';
import { useDevice } from '@/hooks/useDevice';

import { SetupSteps } from './SetupSteps';

interface AskProps extends MessageProps {
  acceptLabel: string;
  onAccept: () => unknown;
  onDecline: () => void;
}

function Ask({ acceptLabel, onAccept, onDecline, ...message }: AskProps): ReactElement {
  const { t } = useTranslation();
  const [accepted, setAccepted] = useState(false);
  const accept = (): void => {
    setAccepted(true);
    onAccept();
  };
  return (
    <Page>
      <SetupSteps current="reminders" />
      <PageBody>
        <Message {...message} />
      </PageBody>
      <Button disabled={accepted} label={t('setup.notNow')} onPress={onDecline} />
      <Button disabled={accepted} surface="filled" label={acceptLabel} onPress={accept} />
    </Page>
  );
}

export function AskRemindersScreen({ navigation, route }: ParentScreenProps<'AskReminders'>): ReactElement {
  const { t } = useTranslation();
  const askForReminders = useAskForReminders();
  const ask = async (): Promise<void> => {
    navigation.replace((await askForReminders()) ? 'AskExactReminders' : 'RoutineEditor', route.params);
  };

  return (
    <Ask
      picture={PICTURES.bell}
      title={t('setup.remindersTitle')}
      text={t('setup.remindersMessage')}
      acceptLabel={t('setup.turnOnReminders')}
      onAccept={ask}
      onDecline={() => navigation.replace('RoutineEditor', route.params)}
    />
  );
}

/** Also follows a permission that is given later, from the Routine Editor's banner. */
export function AskExactRemindersScreen({
  navigation,
  route,
}: ParentScreenProps<'AskExactReminders'>): ReactElement {
  const { t } = useTranslation();
  const { openExactAlarms } = useDevice().systemSettings;
  const moveOn = (): void => navigation.popTo('RoutineEditor', route.params);
  return (
    <Ask
      picture={PICTURES.alarmClock}
      title={t('setup.exactTitle')}
      text={t('setup.exactMessage')}
      acceptLabel={t('setup.allowExact')}
      onAccept={() => {
        void openExactAlarms?.();
        moveOn();
      }}
      onDecline={moveOn}
    />
  );
}
