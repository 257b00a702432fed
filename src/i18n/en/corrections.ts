export const corrections = {
  title: 'What’s wrong?',
  differentPrice: {
    title: 'It’s a different price',
    subtitle: 'Add what you paid',
  },
  topics: {
    not_meal: {
      title: 'It isn’t a meal',
      subtitle: 'A drink, side, snack or dessert',
      effect: 'It stays on the menu, but leaves Cheap eats.',
    },
    meal: {
      title: 'It’s a meal',
      subtitle: 'Enough for breakfast, lunch or dinner',
      effect: 'It moves in with the meals, and can show in Cheap eats.',
    },
    not_served: {
      title: 'They don’t serve it any more',
      subtitle: 'It leaves once a second local agrees',
      effect: 'It leaves the menu once a second local or our team agrees.',
    },
    wrong_name: {
      title: 'The name is wrong',
      subtitle: 'Suggest the right one',
      effect:
        'If only you have reported this dish, its name changes at once. Otherwise our team checks first.',
    },
    vegetarian: {
      title: 'It’s vegetarian',
      subtitle: 'Help others find it',
      effect:
        'It gets a leaf, and shows with the Vegetarian filter. Vegan counts too.',
    },
    not_vegetarian: {
      title: 'It isn’t vegetarian',
      subtitle: 'It has meat or fish in it',
      effect:
        'It loses its leaf, and no longer shows with the Vegetarian filter.',
    },
    wrong_hours: {
      title: 'The hours are wrong',
      subtitle: 'Tell us when it’s open',
      effect: 'Our team checks the hours and updates them.',
    },
    moved: {
      title: 'It has moved',
      subtitle: 'Tell us where it is now',
      effect: 'Our team checks the address and moves the pin.',
    },
    closed: {
      title: 'It has closed for good',
      subtitle: 'Save others the trip',
      effect: 'Our team checks, then takes it off Fairplate.',
    },
    chain: {
      title: 'It’s a chain',
      subtitle: 'We only list independent places',
      effect: 'Our team checks, then takes it off Fairplate.',
    },
    duplicate: {
      title: 'It’s listed twice',
      subtitle: 'We’ll make the two into one',
      effect: 'Our team merges the two, and keeps the prices of both.',
    },
    other: {
      title: 'Something else',
      subtitle: 'Tell our team',
      effect: 'Our team reads every report.',
    },
  },
  form: {
    name: 'The right name',
    nameUnchanged: 'Change the name to the right one.',
    reason: 'What kind of problem?',
    reasons: {
      false_price: 'A false price',
      offensive_dish_name: 'An offensive name',
      other: 'Another problem',
    },
    note: 'Note',
    noteHint: 'Only our team sees this.',
    noteRequired: 'Tell us what’s wrong.',
    notePlaceholders: {
      wrong_hours: 'The right days and times',
      moved: 'The new address',
      duplicate: 'The name of the other listing',
      default: 'Anything that helps us check',
    },
    offline: 'We’ll send this later.',
    send: 'Send',
  },
  outcomes: {
    applied: 'Thanks. We’ve changed it.',
    inReview: 'Thanks. Our team will take a look.',
    queued: 'Saved on your phone, and waiting to send',
  },
} as const;
