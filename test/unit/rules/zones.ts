/**
 * The clock changes of 2027. `skipped` is a time that doesn't exist on its date and `becomes` another. Across
 * the change back, the ten minutes from `before` end at `after`, and `before` comes round a second time.
 */
export const CHANGING_ZONES = [
  {
    zone: 'Europe/Amsterdam',
    forward: { date: '2027-03-28', skipped: '02:15', becomes: '03:15+02:00' },
    back: { before: '2027-10-31T02:55+02:00', after: '2027-10-31T02:05+01:00' },
  },
  {
    zone: 'America/Los_Angeles',
    forward: { date: '2027-03-14', skipped: '02:15', becomes: '03:15-07:00' },
    back: { before: '2027-11-07T01:55-07:00', after: '2027-11-07T01:05-08:00' },
  },
  {
    zone: 'Australia/Sydney',
    forward: { date: '2027-10-03', skipped: '02:15', becomes: '03:15+11:00' },
    back: { before: '2027-04-04T02:55+11:00', after: '2027-04-04T02:05+10:00' },
  },
  {
    zone: 'Australia/Lord_Howe',
    forward: { date: '2027-10-03', skipped: '02:15', becomes: '02:45+11:00' },
    back: { before: '2027-04-04T01:55+11:00', after: '2027-04-04T01:35+10:30' },
  },
  {
    zone: 'America/Santiago',
    forward: { date: '2027-09-05', skipped: '00:15', becomes: '01:15-03:00' },
    back: { before: '2027-04-03T23:55-03:00', after: '2027-04-03T23:05-04:00' },
  },
];

export const ZONES = [...CHANGING_ZONES.map(({ zone }) => zone), 'Asia/Kolkata'];
