export const permissions = {
  locationNeeded: 'Location needed to find nearby roads',
  locationNeededBody: 'Gilmok uses your location on this phone to see the road ahead.',
  serviceOffBody: 'Location is switched off for the whole phone.',
  allowLocation: 'Allow location',
  openSettings: 'Open settings',
  turnOn: 'Turn on',
  allowAlways: 'Allow location all the time?',
  approximate: 'Announcements need precise location',
  foregroundOnly: 'Announcements work only while Gilmok is open',
  notificationsOff: 'Notifications are off, so cards stay inside the app',
};
