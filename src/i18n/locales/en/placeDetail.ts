export const placeDetail = {
  notFound: "This place isn't on this phone any more.",
  photoCredit: (credit: string) => `Photo: ${credit}`,
  roadDistance: (distance: string, routeName: string) => `${distance} from ${routeName}`,
  statuses: { open: 'Open now', closed: 'Closed now', unknown: 'Check before you go' },
  today: (hours: string) => `Today ${hours}`,
  openAllDay: 'Open all day',
  closedToday: 'Closed today',
  hours: 'Opening hours',
  noHours: 'No opening information',
  closedDays: 'Closed days',
  neverClosed: 'Open all year',
  marketDays: (lastDigits: number[]) =>
    `Days ending in ${lastDigits.join(', ').replace(/, (\d)$/, ' and $1')}`,
  soughtTogether: 'Sought together',
};
