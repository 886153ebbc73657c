import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setImmediate as settled } from 'node:timers/promises';

import { expoSounds } from '@/device/expoSounds';

// The mode is refused throughout, since sounds have to play even then.
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn().mockRejectedValue(new Error('The audio session is busy')),
}));

beforeEach(() => createAudioPlayer.mockReset());

test("mixes with the family's music from launch, before anything plays or speaks", () => {
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
  ]);
});

test('replays a sound from its start, on one player that keeps the session open', async () => {
  const steps = [];
  createAudioPlayer.mockReturnValue({
    seekTo: async (second) => steps.push(`seek ${second}`),
    play: () => steps.push('play'),
  });

  expoSounds.play('done');
  await settled();
  expoSounds.play('done');
  await settled();

  expect(steps).toEqual(['seek 0', 'play', 'seek 0', 'play']);
  expect(createAudioPlayer.mock.calls).toEqual([[expect.anything(), { keepAudioSessionActive: true }]]);
});

test('a player that fails breaks nothing, and the next try plays', async () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  createAudioPlayer.mockReturnValue(player).mockImplementationOnce(() => {
    throw new Error('No audio output');
  });

  expoSounds.play('finish');
  expoSounds.play('finish');
  await settled();

  expect(player.play).toHaveBeenCalledTimes(1);
});
