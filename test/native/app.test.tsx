import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { App } from '@/app/App';
import { seedFamily } from '@/dev/seed/seedFamily';
import { seedHistory } from '@/dev/seed/seedHistory';
import { queryClient } from '@/hooks/queryClient';
import { launch } from '@/services/launch';
import { MILA } from '@/test/support/mila';
import { createTestDevice } from '@/test/support/testDevice';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

configure({ asyncUtilTimeout: 30_000 });

const press = async (name: string, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

/** Nothing is laid out in Jest, and the scene and the timer wait to hear how much room they have. */
function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 844 } };
  for (const view of screen.root.findAll(
    (node) => node.type === 'View' && node.props.onLayout?.name === 'measure',
  )) {
    fireEvent(view, 'layout', { nativeEvent });
  }
}

async function passGate() {
  await press('For grown-ups');
  const [left, right] = screen.getByTestId('gate-question').props.children.split('×');
  fireEvent.changeText(screen.getByTestId('gate-answer'), String(left * right));
  await press('Unlock');
}

async function deviceWith(child) {
  const device = await createTestDevice('07:00');
  await launch(device, 'en');
  await seedHistory(device, await seedFamily(device, [child]), { days: 7, seed: 1 });
  return device;
}

let errors;
beforeEach(() => {
  // The chart leaves a timer behind, which must not outlive the test.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  AppState.addEventListener.mockClear();
  errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => {
  queryClient.clear();
  jest.clearAllTimers();
  // The database answers outside act(), which React remarks on.
  expect(errors.mock.calls.filter(([message]) => !String(message).includes('act('))).toEqual([]);
  errors.mockRestore();
});

it.each(['ring', 'bar'])(
  'plays a routine with the %s, through a spell in the background',
  async (timerStyle) => {
    const device = await deviceWith({ ...MILA, appearance: { timerStyle } });
    render(<App device={device} />);
    await press('Start: Dress');
    expect(await screen.findByTestId('timer')).toHaveTextContent('5:00');
    layOut();
    await press('Hear it: Dress');
    expect(device.speech.say.mock.calls).toEqual([
      ['Dress', 'en'],
      ['Dress', 'en'],
    ]);
    expect(useKeepAwake).toHaveBeenCalled();

    device.setClock('07:07');
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(screen.getByTestId('timer')).toHaveTextContent('+2:00');

    await press('Done');
    expect(notificationAsync).toHaveBeenCalled();
    await screen.findByText('Breakfast');
    await press('Done');
    await screen.findByText('You did it, Mila!');
    expect(screen.getByTestId('stars-today')).toHaveTextContent('5');
  },
);

it('sets up a first child, with the step for exact reminders where the phone has one', async () => {
  const device = await createTestDevice('07:00');
  device.reminders.status = 'undetermined';
  if (Platform.OS === 'android') device.systemSettings.openExactAlarms = jest.fn();
  render(<App device={device} />);
  await press('Create a child');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mila');
  await press('Continue');
  await press('Turn on reminders');
  if (Platform.OS === 'android') {
    await press('Allow exact reminders');
    expect(device.systemSettings.openExactAlarms).toHaveBeenCalled();
  }
  await press('School morning');

  // A restart for a new time zone waits until the form is saved.
  await screen.findByText('Not saved yet');
  device.clock.followZoneChange.mockClear();
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(device.clock.followZoneChange).not.toHaveBeenCalled();
  await press('Save');
  await waitFor(() => expect(device.reminders.list()).toHaveLength(5));
  expect(device.clock.followZoneChange).toHaveBeenCalled();

  await press('Hand over to Mila');
  await screen.findByText('Mila’s morning');
});

it('opens the other child and parent screens', async () => {
  render(<App device={await deviceWith({ ...MILA, goals: [{ rewardName: 'Zoo', starCost: 500 }] })} />);
  await press('My progress');
  await screen.findByText('This week');
  await press('Home');
  await press('Rewards');
  await screen.findByText('Zoo');
  await press('Home');
  await passGate();
  await press('Appearance: Mila');
  await screen.findByText('Colour theme');
  await press('Back');
  await press('Reports', 'tab');
  await press('Previous');
  await screen.findByText('Completion by day');
  await press('Settings', 'tab');
  expect(await screen.findByRole('switch', { name: 'Sound' })).toBeChecked();
});

if (Platform.OS === 'android') {
  it('leads back to Child Home with the back button, and from there never into the parent area', async () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    render(<App device={await deviceWith(MILA)} />);
    await passGate();
    await press('Routines: Mila');
    await pressBack();
    await screen.findByRole('button', { name: 'Add a child' });
    await pressBack();
    await press('Start: Dress');
    await screen.findByTestId('timer');
    for (let presses = 0; presses < 3; presses++) await pressBack();
    expect(screen.getByText('Mila’s morning')).toBeOnTheScreen();
  });
}
