import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MINUTE } from '@/domain/calendar';
import { useTimer } from '@/stores/timer';

import { controls } from './controls';
import { usePhone } from './standIns/phone';
import { previewScheduler } from './standIns/reminders';

const WIDEST_TABLET = 1100;
const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function Group({
  title,
  actions,
  children,
}: PropsWithChildren<{ title: string; actions: [string, () => unknown][] }>): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children && <p>{children}</p>}
      {actions.map(([label, act], index) => (
        <button key={index} onClick={() => act()}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}

function Controls(): ReactElement {
  const { reminderStatus, cameraAllowed, heldReminders } = usePhone();
  const minute = useTimer(({ now }) => now - (now % MINUTE));
  const taps = heldReminders.flatMap(({ routineId, weekday, time }): [string, () => void][] => {
    const message = previewScheduler.content?.messages.find((candidate) => candidate.routineId === routineId);
    if (!message) return [];
    const tap = { childId: message.childId, routineId };
    return [[`${DAY_NAMES[weekday - 1]} ${time} ${message.title}`, () => controls.tapReminder(tap)]];
  });

  return (
    <aside id="panel" aria-label="Preview controls">
      <Group
        title="Data"
        actions={[
          ['Replace with the sample family', () => controls.restartWith('sample')],
          ['Start afresh', () => controls.restartWith('empty')],
          ['Fail the next write', controls.failNextWrite],
        ]}
      />
      <Group
        title="Clock"
        actions={[
          ['+1 min', () => controls.moveClock(MINUTE)],
          ['+5 min', () => controls.moveClock(5 * MINUTE)],
          ['Next routine', controls.goToNextRoutine],
          ['Next day', controls.goToNextDay],
          ['Real time', () => controls.setClock(Date.now())],
        ]}
      >
        {minute > 0 && new Date(minute).toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'short' })}
      </Group>
      <Group
        title="Permissions"
        actions={[
          ['Grant reminders', () => controls.setReminderPermission('granted')],
          ['Deny reminders', () => controls.setReminderPermission('denied')],
          [cameraAllowed ? 'Deny camera' : 'Grant camera', () => controls.allowCamera(!cameraAllowed)],
        ]}
      >
        Reminders: {reminderStatus}
      </Group>
      <Group title={`Scheduled reminders (${taps.length}): click to tap one`} actions={taps} />
    </aside>
  );
}

export function ControlPanel(): ReactElement | null {
  return useWindowDimensions().width > WIDEST_TABLET ? <Controls /> : null;
}
