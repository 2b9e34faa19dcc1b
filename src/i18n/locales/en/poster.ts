export const poster = {
  label: (title: string, date: string, km: string) => `Poster: ${title}, ${date}, ${km} km`,
  distance: 'km',
  hours: 'hours',
  minutes: 'min',
  stops: (count: number): string => (count === 1 ? 'stop' : 'stops'),
  wordmark: 'Gilmok',
  credit: '© OpenStreetMap contributors · Roads: MOLIT',
};
