export const DRESS = { name: 'Dress', minutes: 5, stars: 2 };
export const BREAKFAST = { name: 'Breakfast', minutes: 10, stars: 1 };

/** Monday to Friday. */
export const MORNING = {
  name: 'School morning',
  kind: 'morning' as const,
  days: 31,
  startTime: '07:00',
  deadline: '07:30',
  items: [DRESS, BREAKFAST],
};

export const MILA = { name: 'Mila', routines: [MORNING] };
