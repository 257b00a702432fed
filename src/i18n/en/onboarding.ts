export const onboarding = {
  title: 'Know the price\nbefore you go',
  message:
    'What meals cost at family-run places near you, checked by locals. Never chains.',
  locationPurpose:
    'Next, your phone asks about location, which we use to show meals near you.',
  continue: 'Continue',
  useLocation: 'Use my location',
  pickCity: 'Pick a city instead',
  noAccount: 'No account needed to look around.',
  examples: {
    verifiedDish: 'Two tacos',
    verifiedNote: 'Two locals paid this',
    spottedDish: 'Veg thali',
    spottedNote: 'One local so far',
    username: 'maya',
  },
  cityPicker: {
    title: 'Pick a city',
    searchLabel: 'Search for a city',
    nearYou: 'Cheap eats around you',
    recent: 'Recent',
    listed: 'On Fairplate',
    promptTitle: 'Where are you eating?',
    promptMessage: 'Type the name of any town or city in the world.',
    noMatchesTitle: 'No city called “{{query}}”',
    noMatchesMessage: 'Check the spelling, or try the nearest larger town.',
    openSettings: 'Open Settings',
    failures: {
      denied:
        'Fairplate isn’t allowed to use your location. Pick a city, or allow it in Settings.',
      unavailable:
        'Location is switched off on your phone. Pick a city, or switch it on and try again.',
      timeout:
        'We couldn’t find where you are. Pick a city, or try again outdoors.',
    },
  },
} as const;
