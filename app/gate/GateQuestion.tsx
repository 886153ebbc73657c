import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Text } from '@/components/common/Text';
import { EvenRow } from '@/components/ui/EvenRow';
import { FormError } from '@/components/ui/forms/FormRow';
import { isRightAnswer, newQuestion } from '@/domain/gate';
import { useFamily } from '@/hooks/useFamily';

/** Android shows no keyboard for a field that takes the focus before its dialog has it. */
const DIALOG_OPENING_MS = 150;

export function GateQuestion({ onPass }: { onPass: () => void }): ReactElement {
  const { t } = useTranslation();
  const { harderGate } = useFamily().settings;
  const [question, setQuestion] = useState(() => newQuestion(Math.random, harderGate));
  const [typed, setTyped] = useState('');
  const [wasWrong, setWasWrong] = useState(false);

  const field = useRef<TextInput>(null);
  useEffect(() => {
    const opening = setTimeout(() => field.current?.focus(), DIALOG_OPENING_MS);
    return () => clearTimeout(opening);
  }, []);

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
          ref={field}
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
