import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import type { TimePickerProps } from '@/device/timePicker';
import type { WallTime } from '@/domain/types';
import { useDevice } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';
import { useLook } from '@/hooks/useLook';

import { FormRow } from './FormRow';

const PickerFrame: TimePickerProps['Frame'] = ({ children, onAccept, ...dialog }) => {
  const { t } = useTranslation();
  const accept = (): void => {
    onAccept();
    dialog.onClose();
  };
  return (
    <Dialog {...dialog}>
      {children}
      <Button surface="filled" label={t('common.ok')} onPress={accept} />
    </Dialog>
  );
};

interface TimeRowProps {
  label: string;
  value: WallTime | null;
  /** For an optional time: what the row says without one, and the time that the picker starts from. */
  unset?: { text: string; suggestion: WallTime };
  error?: string;
  onChange: (time: WallTime) => void;
}

export function TimeRow({
  label,
  value,
  unset,
  error,
  onChange,
  children,
}: PropsWithChildren<TimeRowProps>): ReactElement {
  const { i18n } = useTranslation();
  const { TimePicker } = useDevice();
  const { palette } = useLook();
  const format = useFormat();
  // A form that is kept behind the lock must not leave its picker over the child's screen.
  const focused = useIsFocused();
  const [picking, setPicking] = useState(false);
  const dialled = value ?? unset?.suggestion;
  const text = value ? format.time(value) : unset?.text;

  const open = (): void => {
    Keyboard.dismiss();
    setPicking(true);
  };

  return (
    <FormRow label={label} error={error}>
      <Tappable row grow surface="outline" padding="medium" label={`${label}: ${text}`} onPress={open}>
        <Text grow tone={value ? 'text' : 'muted'}>
          {text}
        </Text>
      </Tappable>
      {children}
      {picking && focused && dialled !== undefined && (
        <TimePicker
          value={dialled}
          label={label}
          language={i18n.language}
          uses24HourClock={format.uses24HourClock}
          night={palette.night}
          onChange={onChange}
          onClose={() => setPicking(false)}
          Frame={PickerFrame}
        />
      )}
    </FormRow>
  );
}
