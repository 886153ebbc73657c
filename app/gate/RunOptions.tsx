import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormError } from '@/components/ui/forms/FormRow';
import { lastFinishedStep, undoProblem } from '@/domain/play';
import { runningStep } from '@/domain/runs';
import type { Run } from '@/domain/types';
import { useChild } from '@/hooks/useChild';
import { useFamily } from '@/hooks/useFamily';
import { useFormat } from '@/hooks/useFormat';
import { usePerform } from '@/hooks/usePerform';
import { finishStep, undoStep } from '@/services/player';

/** What a parent may do to a run once past the gate. Each closes the gate first, so that it acts only once. */
export function RunOptions({ run, onClose }: { run: Run; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const perform = usePerform();
  const problem = undoProblem(run, useChild(run.childId).starBalance, useFamily().readAt);
  const [undoTried, setUndoTried] = useState(false);
  const running = runningStep(run);
  const finished = lastFinishedStep(run);

  return (
    <>
      {running && (
        <Button
          icon={SkipForward}
          label={t('gate.skip')}
          onPress={() => {
            onClose();
            return perform(finishStep, running, 'skipped');
          }}
        />
      )}
      {finished && (
        <Button
          icon={Undo}
          label={t('gate.undo')}
          onPress={() => {
            if (problem) return setUndoTried(true);
            onClose();
            return perform(undoStep, finished);
          }}
        />
      )}
      {undoTried && problem && <FormError message={format.problem(problem)} />}
    </>
  );
}
