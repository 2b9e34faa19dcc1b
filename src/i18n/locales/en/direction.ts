const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

export const direction = {
  title: 'Direction',
  length: (km: string) => `${km} km`,
  driven: (km: string) => `${km} km driven`,
  toward: (town: string) => `Toward ${town}`,
  ends: {
    north: 'the north end',
    south: 'the south end',
    east: 'the east end',
    west: 'the west end',
  },
  onRoad: "You're on this road",
  /** `compassIndex` counts eighths of a turn from north. */
  access: (distance: string, compassIndex: number) =>
    `Join it ${distance} ${COMPASS_POINTS[compassIndex] ?? ''}`,
  navigate: 'Navigate',
  voice: 'Voice announcements',
  start: 'Start',
  otherTrip: (routeName: string) => `Your trip on ${routeName} is still going`,
  resume: 'Resume that trip',
  endAndStart: 'End it and start here',
};
