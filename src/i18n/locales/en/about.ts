export const about = {
  title: 'About Gilmok',
  appName: 'Gilmok',
  version: (version: string) => `Version ${version}`,
  headline: 'A spot *on the way*',
  story:
    "That is what gilmok (길목) means. Pick one of Korea's 51 national roads, set off with no destination, and hear about the market, the sunset or the festival that is only there today.",
  safety: 'Keep your eyes on the road. Let the voice, or a passenger, do the reading.',
  linkFailed: "Couldn't open the page.",
  sources: {
    title: 'Data sources',
    headline: 'Built on *open data*',
    intro: 'Hours and dates come from their providers, and can change without notice.',
    items: {
      tourism: {
        title: 'Places and photos',
        credit: 'Korea Tourism Organization',
        body: 'Attractions, markets, festivals, opening hours and places sought together, from TourAPI. Photos are used under the Korea Open Government Licence, types 1 and 3.',
      },
      standardData: {
        title: 'Market days and festivals',
        credit: 'Public Data Portal',
        body: 'The national standard datasets of traditional markets and cultural festivals.',
      },
      roads: {
        title: 'National roads',
        credit: 'Ministry of Land, Infrastructure and Transport',
        body: 'The centre lines of the national roads, simplified and carried inside the app.',
      },
      sun: {
        title: 'Sunset times',
        credit: 'Korea Astronomy and Space Science Institute',
        body: "When the institute can't be reached, your phone calculates the time.",
      },
      coastline: {
        title: 'Coastline',
        credit: '© OpenStreetMap contributors',
        body: 'Available under the Open Database License (ODbL) 1.0.',
      },
      map: {
        title: 'Base map',
        credit: '© Mapbox © OpenStreetMap',
        body: 'Water, other roads and town names beneath the national roads.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your trips *stay with you*',
    intro:
      'Gilmok has no server, and never sends your exact position or the path you drive to anyone.',
    noAds: 'No ads',
    noAnalytics: 'No analytics',
    recipientsTitle: 'Who sees what',
    recipientsNote: 'Like any website, each online service also sees your IP address and the time.',
    recipients: {
      publicData: {
        title: 'Public Data Portal',
        subtitle: 'apis.data.go.kr · api.data.go.kr',
        body: "Sees which squares of about 10\u00a0km you are in or heading for. Gilmok asks for lists by province and district, for the hours of a whole square's places, and for the sunset at its centre. Requests name the app and your phone's platform, never you.",
      },
      photos: {
        title: 'Korea Tourism Organization',
        subtitle: 'tong.visitkorea.or.kr',
        body: "Serves the photos. They are loaded for a whole square at once. A photo that isn't on the phone yet is loaded when you view it.",
      },
      map: {
        title: 'Mapbox',
        subtitle: 'api.mapbox.com · events.mapbox.com',
        body: 'Sees which map tiles are on screen, each about 30\u00a0km wide or more. Its location telemetry is turned off. To count monthly users, its software still sends an identifier for this installation, with the phone model and the system, app and map versions.',
      },
      navigation: {
        title: 'Your navigation app',
        subtitle: 'Only when you open a place in it',
        body: "Receives that place's name and coordinates. If no app opens, KakaoMap's website receives them instead.",
      },
      system: {
        title: "Your phone's own services",
        subtitle: 'Location and text-to-speech',
        body: "They supply your position and read announcements aloud, under your phone's privacy settings. Some voices work online.",
      },
    },
    storageTitle: 'On this phone',
    storage: {
      stored: {
        title: 'What is kept',
        body: 'Trips and their paths, notes, covers, posters, saved places, your collection, settings, and copies of place data and photos. None of it goes into cloud backups.',
      },
      location: {
        title: 'When location is used',
        body: 'While Gilmok is open, and in the background only during a trip.',
      },
      erase: {
        title: 'How to erase it',
        body: 'Delete a record from its page, or choose Clear all data in Settings. Posters you exported stay in Photos.',
      },
    },
  },
  licenses: {
    title: 'Licences',
    intro: (count: number) => `Gilmok is made with ${count} open-source works. Thank you.`,
  },
};
