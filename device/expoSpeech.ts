import { getLocales } from 'expo-localization';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import type { Speech } from './speech';

const USUAL_ACCENTS = ['en-US', 'es-ES', 'nl-NL'];

let latestRequest = 0;

/**
 * Android's on-device voices end in "-local"; its others send the text to a server. The phone's own accent
 * comes first, as the likeliest to be installed. iOS has only on-device voices, and chooses by language.
 */
async function findOnDeviceVoice(language: string): Promise<string | undefined> {
  const voices = (await getAvailableVoicesAsync()).filter((voice) => voice.identifier.endsWith('-local'));
  const [best] = [...getLocales().map((locale) => locale.languageTag), ...USUAL_ACCENTS]
    .filter((accent) => accent.startsWith(`${language}-`))
    .flatMap((accent) => voices.filter((voice) => voice.language === accent));
  return best?.identifier;
}

async function interruptAndSay(text: string, language: string): Promise<void> {
  const request = ++latestRequest;
  await stop();
  const voice = await findOnDeviceVoice(language);
  // The engine can take seconds to start, and the child may have moved on by then.
  if (request === latestRequest) speak(text, { language, voice });
}

export const expoSpeech: Speech = {
  say(text, language) {
    interruptAndSay(text, language).catch(() => {});
  },

  stop() {
    latestRequest++;
    stop().catch(() => {});
  },
};
