import { pickPhoto, shrinkPhoto } from '@/device/expoPhotoPicker';
import type { PhotoStore } from '@/device/photoStore';

import { usePhone } from './phone';

const FOLDER = 'photos/';

async function toDataUrl(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return String(reader.result);
}

/** The real picker, with local storage in place of the phone's files. */
export const previewPhotos: PhotoStore = {
  async pick(source) {
    if (source === 'camera' && !usePhone.getState().cameraAllowed) return { outcome: 'refused' };
    const picked = await pickPhoto(source);
    if (picked.outcome !== 'picked') return picked;
    const path = `${FOLDER}${crypto.randomUUID()}.jpg`;
    localStorage.setItem(path, await toDataUrl(await shrinkPhoto(picked.uri)));
    return { outcome: 'picked', path };
  },
  // No browser ends a page to make room for its camera.
  recoverInterrupted: () => Promise.resolve(null),
  uriOf: (path) => localStorage.getItem(path) ?? 'data:,missing',
  list: async () => Object.keys(localStorage).filter((key) => key.startsWith(FOLDER)),
  remove: async (path) => localStorage.removeItem(path),
};
