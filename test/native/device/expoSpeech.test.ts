import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { setImmediate as settled } from 'node:timers/promises';

import { expoSpeech } from '@/device/expoSpeech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'nl-BE' }] }));

beforeEach(() => {
  jest.clearAllMocks();
  stop.mockResolvedValue();
  getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'en-in-x-ene-local', language: 'en-IN' },
    { identifier: 'en-us-x-sfg-local', language: 'en-US' },
    { identifier: 'nl-nl-x-tfb-local', language: 'nl-NL' },
    { identifier: 'nl-be-x-bec-network', language: 'nl-BE' },
    { identifier: 'nl-be-x-bec-local', language: 'nl-BE' },
    { identifier: 'com.apple.voice.compact.es-ES.Monica', language: 'es-ES' },
  ]);
});

test.each([
  ['nl', "the on-device voice of the phone's own accent", 'nl-be-x-bec-local'],
  ['en', 'the on-device voice of the usual accent', 'en-us-x-sfg-local'],
  ['es', "the phone's choice, where no voice is marked as on-device", undefined],
])('speaks %s with %s', async (language, _name, voice) => {
  expoSpeech.say('Pyjama', language);
  await settled();

  expect(speak.mock.calls).toEqual([['Pyjama', { language, voice }]]);
});

test('cuts off what was being said, and says only the newest label', async () => {
  expoSpeech.say('Get dressed', 'en');
  expoSpeech.say('Breakfast', 'en');
  await settled();

  expect(speak.mock.calls.map(([text]) => text)).toEqual(['Breakfast']);
  expect(stop.mock.invocationCallOrder.at(-1)).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

test('stopping also drops a label that is still waiting for its voice', async () => {
  expoSpeech.say('Get dressed', 'en');
  expoSpeech.stop();
  await settled();

  expect(stop).toHaveBeenCalledTimes(2);
  expect(speak).not.toHaveBeenCalled();
});

test('speaks again after the engine has failed', async () => {
  stop.mockRejectedValue(new Error('No speech engine'));
  expoSpeech.say('Get dressed', 'en');
  expoSpeech.stop();

  stop.mockResolvedValue();
  expoSpeech.say('Shoes', 'en');
  await settled();

  expect(speak.mock.calls).toEqual([['Shoes', expect.anything()]]);
});
