export const ANIMALS = [
  'fox',
  'panda',
  'lion',
  'rabbit',
  'frog',
  'koala',
  'tiger',
  'bear',
  'cat',
  'dog',
] as const;
export type Animal = (typeof ANIMALS)[number];

/** A child's `themeId` and `gradientId` are positions in these lists. */
export const THEME_KEYS = ['ocean', 'forest', 'berry', 'grape', 'lagoon', 'pebble'] as const;
export const GRADIENT_KEYS = ['sunrise', 'meadow', 'blossom', 'lavender', 'seaside', 'cloud'] as const;

export const REWARD_PICTURES = [
  'gift',
  'bicycle',
  'iceCream',
  'film',
  'playground',
  'book',
  'toy',
  'game',
  'pancakes',
  'ball',
  'painting',
  'camping',
] as const;
export type RewardPicture = (typeof REWARD_PICTURES)[number];

/** One built-in activity for each scene, in the order of a day. */
export const BUILT_IN_ACTIVITIES = {
  wakeUp: { minutes: 3, stars: 1 },
  toilet: { minutes: 3, stars: 1 },
  washHands: { minutes: 1, stars: 1 },
  washFace: { minutes: 2, stars: 1 },
  getDressed: { minutes: 5, stars: 2 },
  socks: { minutes: 2, stars: 1 },
  shoes: { minutes: 2, stars: 1 },
  coat: { minutes: 2, stars: 1 },
  breakfast: { minutes: 15, stars: 1 },
  drink: { minutes: 2, stars: 1 },
  brushTeeth: { minutes: 2, stars: 2 },
  combHair: { minutes: 2, stars: 1 },
  makeBed: { minutes: 3, stars: 2 },
  packBag: { minutes: 3, stars: 1 },
  lunchBox: { minutes: 3, stars: 1 },
  medicine: { minutes: 1, stars: 1 },
  sunCream: { minutes: 3, stars: 1 },
  feedPet: { minutes: 3, stars: 2 },
  school: { minutes: 2, stars: 1 },
  homework: { minutes: 15, stars: 3 },
  setTable: { minutes: 5, stars: 2 },
  dinner: { minutes: 25, stars: 1 },
  tidyUp: { minutes: 5, stars: 2 },
  laundry: { minutes: 2, stars: 1 },
  bath: { minutes: 10, stars: 1 },
  shower: { minutes: 7, stars: 1 },
  dryOff: { minutes: 3, stars: 1 },
  pyjamas: { minutes: 4, stars: 2 },
  story: { minutes: 10, stars: 1 },
  cuddle: { minutes: 2, stars: 1 },
  lightsOut: { minutes: 1, stars: 1 },
  bed: { minutes: 2, stars: 2 },
  anything: { minutes: 5, stars: 1 },
} as const;
export type SceneKey = keyof typeof BUILT_IN_ACTIVITIES;
export const SCENE_KEYS = Object.keys(BUILT_IN_ACTIVITIES) as SceneKey[];
