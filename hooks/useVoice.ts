import type { SoundName } from '@/device/sounds';
import type { ActivityFace } from '@/domain/types';

import { useDevice } from './useDevice';
import { useFamily } from './useFamily';

interface Voice {
  say: (activity: Pick<ActivityFace, 'name' | 'spokenLabel'>) => void;
  chime: (sound: SoundName) => void;
}

/** Everything audible goes through here, so that the sound setting silences all of it. */
export function useVoice(): Voice {
  const { speech, sounds } = useDevice();
  const { soundOn, language } = useFamily().settings;
  return {
    say: (activity) => {
      if (soundOn) speech.say(activity.spokenLabel ?? activity.name, language);
    },
    chime: (sound) => {
      if (soundOn) sounds.play(sound);
    },
  };
}
