import type { Family } from '@/domain/types';

import { requiredContext } from './requiredContext';

export const [FamilyProvider, useFamily] = requiredContext<Family>('family');
