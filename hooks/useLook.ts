import type { Palette } from '@/constants/themes';

import { requiredContext } from './requiredContext';

export interface Look {
  voice: 'child' | 'parent';
  palette: Palette;
}

export const [LookProvider, useLook] = requiredContext<Look>('look');
