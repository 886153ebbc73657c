import { selectUnusedPhotos } from '@/db/photos';
import type { Device } from '@/device/device';

export async function removeUnusedPhotos({ database, photos }: Device): Promise<void> {
  try {
    const stored = await photos.list();
    const unused = await database.read((sql) => selectUnusedPhotos(sql, stored));
    await Promise.all(unused.map((path) => photos.remove(path)));
  } catch {
    // The save that came before stands, and the next launch sweeps again.
  }
}
