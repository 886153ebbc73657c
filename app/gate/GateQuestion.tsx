import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Text } from '@/components/common/Text';
import { EvenRow } from '@/components/ui/EvenRow';
import { FormError } from '@/components/ui/forms/FormRow';
import { isRightAnswer, newQuestion } from '@/domain/gate';
import { useFamily } from '@/hooks/useFamily';

export function GateQuestion({ onPass }: { onPass: () => void }): ReactElement {
  const { t } = useTranslation();
  const { harderGate } = useFamily().settings;
  const [question, setQuestion] = useState(() => newQuestion(Math.random, harderGate));
  const [typed, setTyped] = useState('');
  const [wasWrong, setWasWrong] = useState(false);

  const submit = (): void => {
    if (isRightAnswer(question, typed)) return onPass();
    setQuestion(newQuestion(Math.random, harderGate, question));
    setTyped('');
    setWasWrong(true);
  };

  return (
    <>
      {wasWrong ? (
        <FormError message={t('gate.wrong')} />
      ) : (
        <Text size="caption" tone="muted">
          {t('gate.prompt')}
        </Text>
      )}
      <Text centered strong size="display" testID="gate-question" aria-live="polite">
        {`${question.left} × ${question.right}`}
      </Text>
      <EvenRow>
        <Field
          autoFocus
          testID="gate-answer"
          label={t('gate.answer')}
          placeholder={t('gate.answer')}
          inputMode="numeric"
          submitBehavior="submit"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
        <Button grow surface="filled" testID="gate-submit" label={t('gate.submit')} onPress={submit} />
      </EvenRow>
    </>
  );
}
