import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openParentArea } from '@/app/navigation/places';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Icon } from '@/components/common/Icon';
import { ParentLook } from '@/components/common/Looks';
import { Tappable } from '@/components/common/Tappable';
import { TARGET } from '@/constants/layout';
import { unlockEnd, unlockHolds } from '@/domain/gate';
import type { Instant, Run } from '@/domain/types';
import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';
import { useLook } from '@/hooks/useLook';
import { useOnTick } from '@/hooks/useOnTick';

import { GateQuestion } from './GateQuestion';
import { RunOptions } from './RunOptions';

/** The lock and its Parent Gate. Beside a run it offers Skip and Undo too, which leave the parent area locked. */
export function GateLock({ run }: { run?: Run }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { gateOn } = useFamily().settings;
  const { night } = useLook().palette;
  const [stage, setStage] = useState<'closed' | 'question' | 'options'>('closed');
  const [openUntil, setOpenUntil] = useState<Instant | null>(null);

  const close = (): void => setStage('closed');
  const enterParentArea = (): void => openParentArea(clock.now());
  const pass = (): void => {
    if (!run) return enterParentArea();
    setOpenUntil(unlockEnd(clock.now()));
    setStage('options');
  };

  // Options that a parent walked away from run out as the parent area would.
  useOnTick((now) => {
    if (stage === 'options' && !unlockHolds(openUntil, now)) close();
  });

  return (
    <>
      <Tappable
        centered
        testID="lock"
        label={t('gate.lock')}
        onPress={() => (gateOn ? setStage('question') : pass())}
        style={styles.lock}
      >
        <Icon icon={Lock} tone="muted" size={22} />
      </Tappable>
      {stage !== 'closed' && (
        <ParentLook overNight={night}>
          <Dialog label={t('gate.lock')} onClose={close}>
            {stage === 'options' && run ? (
              <>
                <RunOptions run={run} onClose={close} />
                <Button
                  surface="filled"
                  icon={Users}
                  label={t('gate.parentArea')}
                  onPress={enterParentArea}
                />
              </>
            ) : (
              <GateQuestion onPass={pass} />
            )}
            <Button label={t('common.cancel')} onPress={close} />
          </Dialog>
        </ParentLook>
      )}
    </>
  );
}

// Sized for an adult's finger on purpose.
const styles = StyleSheet.create({ lock: { minWidth: TARGET.parent, minHeight: TARGET.parent } });
