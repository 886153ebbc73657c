import { create } from 'zustand';

/** A photo is still being shrunk and stored after its picker has closed, and a save now would leave it out. */
export const usePhotoOnItsWay = create<boolean>(() => false);
