import { GRADIENT_KEYS, THEME_KEYS } from '@/domain/catalog';

type DayAndNight<Value> = Record<'day' | 'night', Value>;
type Theme = DayAndNight<{ accent: string; text: string }>;
type Gradient = DayAndNight<readonly [string, string]>;

const THEMES: Record<(typeof THEME_KEYS)[number], Theme> = {
  ocean: { day: { accent: '#2B4FCB', text: '#1B2559' }, night: { accent: '#B9B0FF', text: '#F3F0FF' } },
  forest: { day: { accent: '#146637', text: '#12351F' }, night: { accent: '#8FE3B0', text: '#EDFBF2' } },
  berry: { day: { accent: '#AB1859', text: '#4A1230' }, night: { accent: '#FFA9CE', text: '#FFF0F6' } },
  grape: { day: { accent: '#6B35C0', text: '#2E1859' }, night: { accent: '#E0B0FF', text: '#F9F0FF' } },
  lagoon: { day: { accent: '#066274', text: '#0C333C' }, night: { accent: '#86E1EE', text: '#ECFBFD' } },
  pebble: { day: { accent: '#46536B', text: '#1E2533' }, night: { accent: '#C9D3E6', text: '#F4F6FA' } },
};

const GRADIENTS: Record<(typeof GRADIENT_KEYS)[number], Gradient> = {
  sunrise: { day: ['#FFF5DE', '#DCEBFF'], night: ['#2B236B', '#120E30'] },
  meadow: { day: ['#FBFADC', '#D6F3DE'], night: ['#10392F', '#081A1C'] },
  blossom: { day: ['#FFF3EA', '#FFE0EE'], night: ['#4A1A48', '#1C0B24'] },
  lavender: { day: ['#FCEFFF', '#E6E3FF'], night: ['#3A1D68', '#150B2E'] },
  seaside: { day: ['#E6FCF5', '#D2EEFF'], night: ['#0D3457', '#07142B'] },
  cloud: { day: ['#FFFFFF', '#E5E9F2'], night: ['#2A3040', '#101219'] },
};

const PARENT_GRADIENT: Gradient = { day: ['#F1F3FF', '#DEE5FF'], night: ['#1C1D42', '#0E0F24'] };

export interface Palette {
  night: boolean;
  gradient: readonly [string, string];
  accent: string;
  onAccent: string;
  text: string;
  muted: string;
  /** The accent, thinned: `tint` for surfaces, `track` for the empty part of a bar. */
  tint: string;
  track: string;
  card: string;
  overtime: string;
  overtimeFill: string;
  overtimeTrack: string;
  success: string;
  danger: string;
}

const FIXED = {
  day: {
    onAccent: '#FFFFFF',
    card: '#FFFFFF',
    overtime: '#AD4400',
    overtimeFill: '#FF9432',
    overtimeTrack: '#FFD9B0',
    success: '#146B3E',
    danger: '#A8201A',
  },
  night: {
    onAccent: '#17123A',
    card: '#FFFFFF1A',
    overtime: '#FFA24C',
    overtimeFill: '#FFA24C',
    overtimeTrack: '#FFA24C55',
    success: '#7FDCA6',
    danger: '#FFB0A8',
  },
};

function mixPalette(theme: Theme, gradient: Gradient, night: boolean): Palette {
  const form = night ? 'night' : 'day';
  const { accent, text } = theme[form];
  const thinned = { muted: `${text}C8`, tint: `${accent}1A`, track: `${accent}38` };
  return { night, gradient: gradient[form], accent, text, ...thinned, ...FIXED[form] };
}

export const childPalette = (look: { themeId: number; gradientId: number }, night: boolean): Palette =>
  mixPalette(
    THEMES[THEME_KEYS[look.themeId] ?? 'ocean'],
    GRADIENTS[GRADIENT_KEYS[look.gradientId] ?? 'sunrise'],
    night,
  );

export const parentPalette = (night: boolean): Palette => mixPalette(THEMES.ocean, PARENT_GRADIENT, night);

export const SCRIM = '#0B0A1FA6';
export const SAND = { body: '#EBCF8F', darkGrain: '#C4A05A', lightGrain: '#FBEFCB' };
