export const onboarding = {
  title: 'No destination.\n*Just a road.*',
  body: 'Gilmok tells you out loud what is a few minutes ahead, while there is still time to turn.',
  noAccount: 'No account',
  staysOnPhone: 'Stays on your phone',
  continue: 'Continue',
  next: 'Next',
  notNow: 'Not now',
  finish: 'Pick a road',
  stepCount: (stepNumber: number, count: number) => `Step ${stepNumber} of ${count}`,
  requestFailed: "Couldn't ask for permission. You can allow it later in Settings.",
  foregroundLocation: {
    title: "See what's\n*just ahead.*",
    body: 'Gilmok uses your location to find the national roads near you, and the one place worth a stop 3 to 7 minutes ahead.',
    promptHints: {
      ios: 'Choose “Allow While Using App” and keep Precise on.',
      android: 'Choose “Precise”, then “While using the app”.',
    },
    granted: 'Location is on',
    denied: "Nearby roads can't be found",
  },
  backgroundLocation: {
    title: 'Keep your\n*navigation on.*',
    body: 'During a trip, Gilmok collects location data to announce places and record your path, even when the app is closed or not in use. The path stays on this phone.',
    promptHints: {
      ios: 'Choose “Change to Always Allow”.',
      android: 'A settings page opens. Choose “Allow all the time”, then come back.',
    },
    granted: 'Gilmok will keep speaking beside other apps',
    denied: 'Announcements will work only while Gilmok is open',
  },
  notifications: {
    title: 'One glance.\n*No nagging.*',
    body: 'While another app is open, the place ahead arrives as one notification. It leaves once you pass, and never reminds you.',
    promptHints: {
      ios: 'Choose “Allow” when your phone asks.',
      android: 'Choose “Allow” when your phone asks.',
    },
    granted: 'Notifications are on',
    denied: 'Cards will stay inside the app',
  },
  example: {
    placeName: 'Bukpyeong Market',
    announcement: 'Market day today.\nOn your right in 5 minutes.',
    navigationApp: 'Your navigation app',
    now: 'now',
  },
};
