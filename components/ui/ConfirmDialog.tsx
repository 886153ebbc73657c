import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Text } from '@/components/common/Text';
import { useConfirmation } from '@/stores/confirmation';

/** Shows the question that `confirm` asked. One that is open when this unmounts counts as declined. */
export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { asked } = useConfirmation();

  useEffect(() => () => useConfirmation.getState().asked?.answer(false), []);

  if (!asked) return null;
  return (
    <Dialog label={asked.title} onClose={() => asked.answer(false)}>
      <Text>{asked.message}</Text>
      <Box>
        <Button
          surface={asked.destructive ? 'danger' : 'filled'}
          label={asked.confirmLabel}
          onPress={() => asked.answer(true)}
        />
        <Button label={asked.cancelLabel ?? t('common.cancel')} onPress={() => asked.answer(false)} />
      </Box>
    </Dialog>
  );
}
