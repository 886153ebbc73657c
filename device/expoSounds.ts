import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import done from '@/assets/sounds/done.wav';
import finish from '@/assets/sounds/finish.wav';
import goodnight from '@/assets/sounds/goodnight.wav';
import timeUp from '@/assets/sounds/timeUp.wav';

import type { SoundName, Sounds } from './sounds';

const files: Record<SoundName, number> = { done, timeUp, finish, goodnight };
const players: Partial<Record<SoundName, AudioPlayer>> = {};

// Set at launch because iOS speech shares this mode, and the default one stops the family's music.
const modeSet = setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
  () => {},
);

async function playFromStart(name: SoundName): Promise<void> {
  await modeSet;
  // Otherwise iOS closes the audio session as a chime ends, in the middle of a spoken label.
  const player = (players[name] ??= createAudioPlayer(files[name], { keepAudioSessionActive: true }));
  // The two zeros are tolerances, which on iOS are unlimited by default.
  await player.seekTo(0, 0, 0);
  player.play();
}

export const expoSounds: Sounds = {
  play(name) {
    playFromStart(name).catch(() => {});
  },
};
