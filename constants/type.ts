import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Oxanium_500Medium } from '@expo-google-fonts/oxanium/500Medium';
import { Oxanium_700Bold } from '@expo-google-fonts/oxanium/700Bold';

export const FONT_FILES = { Nunito_800ExtraBold, Oxanium_500Medium, Oxanium_700Bold };

export const FONTS = {
  child: 'Nunito_800ExtraBold',
  parent: 'Oxanium_500Medium',
  strong: 'Oxanium_700Bold',
} as const satisfies Record<string, keyof typeof FONT_FILES>;

export const TEXT_SIZES = {
  child: { caption: 14, body: 17, title: 24, display: 32 },
  parent: { caption: 13, body: 16, title: 20, display: 32 },
} as const;

/** Child screens share their height with pictures and don't all scroll, so their text grows less. */
export const MAX_FONT_SCALE = { child: 1.4, parent: 2 } as const;
