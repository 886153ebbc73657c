import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ParentNavigation } from '@/app/navigation/routes';
import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useAskForReminders } from '@/hooks/useAskForReminders';
import { useDevice } from '@/hooks/useDevice';
import { refreshReminders, useReminderHealth } from '@/stores/reminderHealth';

/** Says why reminders won't ring, beside the one thing that mends it. */
export function ReminderBanner({ childId }: { childId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const device = useDevice();
  const askForReminders = useAskForReminders();
  const health = useReminderHealth();
  if (health === null || health === 'granted') return null;

  const ask = async (): Promise<void> => {
    if (await askForReminders()) navigation.navigate('AskExactReminders', { childId });
  };
  const remedies = {
    undetermined: { label: t('routine.turnOn'), onPress: ask },
    denied: { label: t('common.openSettings'), onPress: device.systemSettings.openAppSettings },
    failed: { label: t('failure.retry'), onPress: () => refreshReminders(device) },
  };

  return (
    <Box row surface="highlight" padding="small">
      <Icon icon={BellOff} />
      <Text grow strong>
        {t(health === 'failed' ? 'routine.remindersFailed' : 'routine.remindersOff')}
      </Text>
      <Button {...remedies[health]} style={styles.remedy} />
    </Box>
  );
}

const styles = StyleSheet.create({ remedy: { maxWidth: '45%' } });
