import { hide as hideSplash } from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { PICTURES } from '@/components/art/pictures';
import { Backdrop } from '@/components/common/Backdrop';
import { Button } from '@/components/common/Button';
import { Message } from '@/components/ui/Message';
import { Page, PageBody } from '@/components/ui/Page';
import { LaunchError } from '@/services/launch';

export function FailureScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const kind = error instanceof LaunchError ? error.kind : 'screen';

  useEffect(() => hideSplash(), []);

  return (
    <Backdrop>
      <Page>
        <PageBody>
          <Message
            picture={PICTURES.bandage}
            title={t(`failure.${kind}Title`)}
            text={t(`failure.${kind}Message`)}
          />
        </PageBody>
        <Button surface="filled" icon={RotateCw} label={t('failure.retry')} onPress={resetErrorBoundary} />
      </Page>
    </Backdrop>
  );
}
