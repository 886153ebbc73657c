import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { expoPhotoStore as photos } from '@/device/expoPhotoStore';

/** Holds `{ width, height }` for each picture, and null for a file that isn't one. */
const mockFiles = new Map();
const mockFolders = new Set();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

// Like the library, this throws on a missing file or folder, and on creating a folder twice.
jest.mock('expo-file-system', () => {
  const assert = jest.requireActual('node:assert');
  const { basename, dirname } = jest.requireActual('node:path/posix');
  class Entry {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get name() {
      return basename(this.uri);
    }
    get exists() {
      return mockFiles.has(this.uri) || mockFolders.has(this.uri);
    }
  }
  class File extends Entry {
    delete() {
      assert(mockFiles.delete(this.uri));
    }
    async move({ uri }) {
      await new Promise(setImmediate);
      assert(mockFolders.has(dirname(uri)));
      mockFiles.set(uri, mockFiles.get(this.uri));
      this.delete();
    }
  }
  class Directory extends Entry {
    create(options) {
      assert(options?.idempotent || !this.exists);
      mockFolders.add(this.uri);
    }
    list() {
      assert(this.exists);
      return [...mockFiles.keys()].filter((uri) => dirname(uri) === this.uri).map((uri) => new File(uri));
    }
  }
  return { File, Directory, Paths: { document: 'file:///documents' } };
});

jest.mock('expo-image-manipulator', () => {
  let saves = 0;
  function manipulate(source) {
    let size = mockFiles.get(source);
    const saveAsync = async ({ format }) => {
      const uri = `file:///cache/${++saves}.jpg`;
      mockFiles.set(uri, { ...size, format });
      return { uri };
    };
    return {
      release() {},
      resize({ width, height }) {
        const ratio = size.width / size.height;
        size = { width: width ?? height * ratio, height: height ?? width / ratio };
      },
      async renderAsync() {
        if (!size) throw new Error('Not a picture');
        return { ...size, saveAsync, release() {} };
      },
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

function offerPhoto(picker, picture = { width: 4032, height: 3024 }) {
  const uri = 'file:///cache/original.heic';
  mockFiles.set(uri, picture);
  picker.mockResolvedValueOnce({ canceled: false, assets: [{ uri, width: 0, height: 0 }] });
}

function pickFromGallery(picture) {
  offerPhoto(ImagePicker.launchImageLibraryAsync, picture);
  return photos.pick('gallery');
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  mockFolders.clear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 1024, height: 768 },
  ],
  [
    { width: 1000, height: 2000 },
    { width: 512, height: 1024 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])('keeps %j as a JPEG of %j under a relative path, and leaves no other file', async (original, kept) => {
  const pick = await pickFromGallery(original);

  expect(pick).toEqual({ outcome: 'picked', path: expect.stringMatching(/^photos\/\w+\.jpg$/) });
  expect(photos.uriOf(pick.path)).toBe(`file:///documents/${pick.path}`);
  expect([...mockFiles]).toEqual([[photos.uriOf(pick.path), { ...kept, format: 'jpeg' }]]);
});

test('the gallery needs no permission, and crops on iOS only', async () => {
  await pickFromGallery();

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsEditing: Platform.OS === 'ios',
  });
});

test('a photo that cannot be read fails, and its copy is removed', async () => {
  await expect(pickFromGallery(null)).rejects.toThrow('Not a picture');
  expect(mockFiles.size).toBe(0);
});

test('lists what it keeps, and removing a photo twice is harmless', async () => {
  expect(await photos.list()).toEqual([]);
  const first = await pickFromGallery();
  const second = await pickFromGallery();

  await photos.remove(first.path);
  await photos.remove(first.path);

  expect(await photos.list()).toEqual([second.path]);
});

describe('the camera', () => {
  test('takes a photo', async () => {
    offerPhoto(ImagePicker.launchCameraAsync);

    const { path } = await photos.pick('camera');

    expect(await photos.list()).toEqual([path]);
  });

  test('can be closed without one', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await photos.pick('camera')).toEqual({ outcome: 'cancelled' });
  });

  test('stays closed when refused', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photos.pick('camera')).toEqual({ outcome: 'refused' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('tells refused storage on Android 9 from a failure', async () => {
    ImagePicker.launchCameraAsync
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }))
      .mockRejectedValueOnce(new Error('No camera app'));

    expect(await photos.pick('camera')).toEqual({ outcome: 'refused' });
    await expect(photos.pick('camera')).rejects.toThrow('No camera app');
  });

  test('hands over the photo taken while Android ended the app', async () => {
    offerPhoto(ImagePicker.getPendingResultAsync);

    const path = await photos.recoverInterrupted();

    expect([...mockFiles]).toEqual([[photos.uriOf(path), { width: 1024, height: 768, format: 'jpeg' }]]);
  });

  test.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED_TO_PICK_MEDIA' }])(
    'has nothing to hand over after %j',
    async (pending) => {
      ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pending);

      expect(await photos.recoverInterrupted()).toBeNull();
    },
  );
});
