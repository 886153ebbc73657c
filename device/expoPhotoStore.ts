import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';

import { pickPhoto, shrinkPhoto } from './expoPhotoPicker';
import type { PhotoStore } from './photoStore';

const FOLDER = 'photos';

const folder = new Directory(Paths.document, FOLDER);

async function keep(originalUri: string): Promise<string> {
  try {
    // The library names each file that it saves with a new UUID.
    const photo = new File(await shrinkPhoto(originalUri));
    const path = `${FOLDER}/${photo.name}`;
    folder.create({ idempotent: true });
    await photo.move(new File(Paths.document, path));
    return path;
  } finally {
    // The picker's copy still says where the photo was taken.
    discard(new File(originalUri));
  }
}

function discard(file: File): void {
  if (file.exists) file.delete();
}

export const expoPhotoStore: PhotoStore = {
  async pick(source) {
    const picked = await pickPhoto(source);
    return picked.outcome === 'picked' ? { outcome: 'picked', path: await keep(picked.uri) } : picked;
  },

  async recoverInterrupted() {
    const result = await getPendingResultAsync();
    const photo = result && 'assets' in result ? result.assets?.[0] : null;
    return photo ? keep(photo.uri) : null;
  },

  uriOf: (path) => new File(Paths.document, path).uri,

  async list() {
    return folder.exists ? folder.list().map((file) => `${FOLDER}/${file.name}`) : [];
  },

  async remove(path) {
    discard(new File(Paths.document, path));
  },
};
