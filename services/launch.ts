import { NewerDatabaseError } from '@/db/database';
import { ensureSettings } from '@/db/settings';
import type { Device } from '@/device/device';
import type { Family, Language } from '@/domain/types';

import { loadFamily } from './family';
import { write } from './write';

export class LaunchError extends Error {
  readonly kind: 'newer' | 'database';

  constructor(cause: unknown) {
    super('The database could not be opened', { cause });
    this.kind = cause instanceof NewerDatabaseError ? 'newer' : 'database';
  }
}

export async function launch(device: Device, phoneLanguage: Language): Promise<Family> {
  try {
    await device.database.open();
    await write(device, ({ sql }) => ensureSettings(sql, phoneLanguage));
    return await loadFamily(device);
  } catch (error) {
    throw new LaunchError(error);
  }
}
