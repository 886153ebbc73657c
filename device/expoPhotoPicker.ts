import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoSource } from './photoStore';

type PickedOriginal = { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'refused' };

const LONGEST_SIDE = 1024;

const options: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  // Without editing, iOS uses its newer picker, which crashes on iOS 27.1.
  allowsEditing: Platform.OS === 'ios',
};

/** Android 7 to 9 also ask for storage as the camera opens, and a refusal there arrives as an error. */
function isRefusal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

/** Gives a temporary, full-size copy of the photo. The gallery needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<PickedOriginal> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { outcome: 'refused' };
  }
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const photo = (await launch(options)).assets?.[0];
    return photo ? { outcome: 'picked', uri: photo.uri } : { outcome: 'cancelled' };
  } catch (error) {
    if (isRefusal(error)) return { outcome: 'refused' };
    throw error;
  }
}

/** Gives the URI of a small temporary JPEG. Only the pixels carry over, so the photo's location is dropped. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, because the picker may report a size of 0.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > LONGEST_SIDE) {
    context.resize(original.width > original.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const shrunk = await context.renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  // A decoded photo holds tens of megabytes that would otherwise wait for the garbage collector.
  for (const held of [context, original, shrunk]) held.release();
  return saved.uri;
}
