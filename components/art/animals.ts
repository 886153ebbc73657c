import bear from '@iconify-icons/fluent-emoji-flat/bear';
import cat from '@iconify-icons/fluent-emoji-flat/cat-face';
import dog from '@iconify-icons/fluent-emoji-flat/dog-face';
import fox from '@iconify-icons/fluent-emoji-flat/fox';
import frog from '@iconify-icons/fluent-emoji-flat/frog';
import koala from '@iconify-icons/fluent-emoji-flat/koala';
import lion from '@iconify-icons/fluent-emoji-flat/lion';
import panda from '@iconify-icons/fluent-emoji-flat/panda';
import rabbit from '@iconify-icons/fluent-emoji-flat/rabbit-face';
import tiger from '@iconify-icons/fluent-emoji-flat/tiger-face';

import type { Animal } from '@/domain/catalog';

import type { Drawing } from './Art';

export const ANIMAL_FACES: Record<Animal, Drawing> = {
  fox,
  // The original's ears are the colour of the night cards.
  panda: { body: panda.body.replace('#433B6B', '#6B6494') },
  lion,
  rabbit,
  frog,
  koala,
  tiger,
  bear,
  cat,
  dog,
};
