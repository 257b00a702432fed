export const prices = {
  heat: '+{{heat}} Heat',
  addSheet: {
    title: 'Share what you know',
    needsConnection: 'Needs a connection',
    AddMeal: { title: 'Add meal', subtitle: 'What you ate and what you paid' },
    MenuScan: {
      title: 'Snap menu',
      subtitle: 'We read the prices, you check them',
    },
    RecommendRestaurant: {
      title: 'Recommend place',
      subtitle: 'A local favourite, never a chain',
    },
  },
  addMeal: {
    title: 'Add meal',
    editTitle: 'Edit meal',
    offline: 'We’ll send this later.',
    dish: 'Dish',
    dishPlaceholder: 'What did you have?',
    dishRequired: 'Enter the name of the dish.',
    dishTooLong: 'Keep the name to {{maxLength}} characters or fewer.',
    price: 'Price you paid',
    parsedPrice: 'Saves as {{price}}',
    sameAsSpottedPrice: 'Same price as {{username}} reported.',
    sameAsCurrentPrice: 'Same as the listed price.',
    sameAsOwnPrice: 'You’ve already reported this price.',
    differentPrice: 'Listed at {{currentPrice}}. Yours will replace it.',
    photo: {
      label: 'Photo',
      add: 'Add a photo',
      change: 'Change the photo',
      remove: 'Remove photo',
      review: 'Every photo is checked before it shows.',
    },
    save: 'Save price',
  },
  saveOutcomes: {
    sent: 'Saved',
    waiting: 'Saved on your phone, and waiting to send',
  },
  removalOutcomes: {
    waiting: 'Not removed yet. We’ll keep trying.',
    failed: 'That couldn’t be removed. See Waiting to send.',
  },
  priceErrors: {
    empty: 'Enter the price.',
    notNumber: 'Enter the price as a number.',
    otherCurrency: 'Prices here are in {{currency}}.',
    ambiguous: 'Use 2 decimal places, or leave out the dot for thousands.',
    separators: 'Check the dots, commas and spaces in this price.',
    tooManyDecimals: 'Use at most {{digitCount}} decimal places.',
    wholeOnly: 'Prices in {{currency}} are whole numbers.',
    notPositive: 'The price must be more than 0.',
    tooHigh: 'The price can’t be more than {{maxPrice}}.',
  },
  nearMatch: {
    message: 'This place already lists “{{dishName}}”.',
    accept: 'Use that name',
  },
  choices: {
    label: 'What kind of dish?',
    meal: 'A meal',
    sideOrDrink: 'Drink, side or dessert',
    vegetarian: 'Vegetarian',
    hint: 'Only meals show in Cheap eats.',
    unchosenHint:
      'Only meals show in Cheap eats. Skip this and we’ll work it out.',
  },
  outlier: {
    title_one: 'Is {{price}} right?',
    title_other: 'Are these {{count}} prices right?',
    messages: {
      currentPrice: '{{dishName}} was last reported at {{basisPrice}}.',
      referencePrice:
        'That’s unusual for {{dishName}}. A cheap meal here is usually about {{basisPrice}}.',
      menuMedian:
        'That’s unusual for {{dishName}}. Meals on this menu are about {{basisPrice}}.',
      list: 'They’re far from what we’d expect.',
    },
    confirm_one: 'Yes, save {{price}}',
    confirm_other: 'Yes, save them',
    cancel_one: 'Change the price',
    cancel_other: 'Change the prices',
  },
  exclusionReasons: {
    not_a_meal: 'Not in Cheap eats, which shows only meals',
    low_price: 'Unusually cheap, so not in Cheap eats until it’s verified',
    stale: 'Over a year old, so not in Cheap eats until it’s confirmed',
    not_served: 'No longer served',
  },
  placement: {
    meal: 'Listed as a meal, so it can show in Cheap eats.',
    sideOrDrink:
      'Listed with drinks, sides and desserts, so it won’t show in Cheap eats.',
    lowPrice:
      'That’s unusually cheap for a meal, so it joins Cheap eats once it’s verified.',
    makeMeal: 'It’s a meal',
    makeSideOrDrink: 'It isn’t a meal',
    queued: 'Your change is waiting to send.',
    inReview: {
      meal: 'You said it’s a meal. It moves once our team has checked.',
      sideOrDrink:
        'You said it isn’t a meal. It moves once our team has checked.',
    },
  },
  restaurantField: {
    label: 'Restaurant',
    placeholder: 'Where did you eat?',
    loading: 'Looking nearby…',
    choose: 'Choose',
    change: 'Change',
    nearest: 'Nearest to you',
    new: 'New place',
    required: 'Choose a restaurant.',
  },
  picker: {
    title: 'Choose a restaurant',
    search: 'Search restaurants',
    offline: 'Showing the places saved on this phone.',
    heading: { position: 'Nearest first', city: 'In {{city}}' },
    noMatches: 'No places found',
    noRestaurants: 'No places in {{city}} yet',
    emptyMessage: 'If it’s local and independent, you can add it.',
    addNew: 'Add a new place',
  },
  newRestaurant: {
    title: 'New place',
    introduction: 'In {{city}}. Our team checks it before others see it.',
    editTitle: 'Edit new place',
    editIntroduction: 'Changes apply to everything you’ve added at this place.',
    chooseAnother: 'Choose a different place',
    name: 'Name',
    nameRequired: 'Enter the name of the place.',
    address: 'Address',
    addressPlaceholder: 'Street and number',
    addressRequired: 'Enter the address, or the nearest street.',
    category: 'Category',
    otherCategory: 'Something else',
    independent: 'It’s independent, not a chain',
    independentRequired: 'Tick the box to confirm it isn’t a chain.',
    chainWarning:
      'This name looks like a chain’s, and we don’t list chains. If it’s independent, carry on and our team will check.',
    duplicateWarning: 'This place may be listed already',
    useDuplicate: 'Use it',
    here: {
      title: 'I’m here now',
      off: 'Puts it on the map where you are',
      locating: 'Finding your position…',
      on: 'Pinned where you are',
      denied:
        'Fairplate can’t use your location. We’ll go by the address instead.',
      unavailable: 'Location is switched off. We’ll go by the address instead.',
      timeout:
        'We couldn’t find your position. We’ll go by the address instead.',
      inaccurate:
        'Your position is only approximate. We’ll go by the address instead.',
      openSettings: 'Open Settings',
    },
    submit: 'Use this place',
  },
  saved: {
    verified: {
      title: 'You verified this price',
      message: 'You and {{username}} both paid {{price}}.',
    },
    confirmed: {
      title: 'Thanks for checking',
      message: 'You confirmed that it’s still {{price}}.',
    },
    spotted: {
      title: 'Price saved',
      message: 'It turns Verified when another local reports {{price}} too.',
    },
    tooOldToPair: {
      title: 'Thanks for checking',
      message:
        'The last report was too old to count with yours. It turns Verified when another local reports {{price}} too.',
    },
    repeat: {
      title: 'Already saved',
      message: 'You reported {{price}} for this dish earlier today.',
    },
    superseded: {
      title: 'Price saved',
      message: 'Your {{price}} is in its history. A newer report shows first.',
    },
    waiting: {
      title: 'Saved on your phone',
      message: 'We’ll send it as soon as you’re back online.',
    },
    retrying: {
      title: 'Saved on your phone',
      message: 'It hasn’t gone through yet. We’ll keep trying.',
    },
    failed: {
      title: 'This price wasn’t sent',
      message: 'It’s still on your phone, so you can fix it.',
    },
    signedOut: {
      title: 'You’ve been signed out',
      message:
        'What you added is safe on this phone. Sign in again to send it.',
    },
    signIn: 'Sign in',
    photoPending: 'Your photo will show once it’s been checked.',
    restaurantPending: 'Others will see {{name}} once our team has checked it.',
    addAnother: 'Add another dish',
    review: 'Review it',
    undo: 'Undo',
    undone: 'Price removed',
  },
  history: {
    title: 'How we know',
    meanings: {
      verified:
        'Two locals reported the same price, or our team checked it. It’s a good sign, not a guarantee.',
      verifiedByLocals:
        'Two locals reported the same price. It’s a good sign, not a guarantee.',
      verifiedByTeam:
        'Our team checked this price. It’s a good sign, not a guarantee.',
      spotted:
        'One person reported this price. Take it as a tip until a second local confirms it.',
      spottedByViewer:
        'You reported this price. It turns Verified when another local confirms it.',
      from_restaurant:
        'This price comes from the restaurant’s website or its owner. No local has checked it yet.',
      needs_check:
        'This price was verified, but more than six months ago. It may have changed.',
      said_in_thread:
        'People wrote this price in a local food group’s post. Nobody has checked it.',
    },
    viewer: 'You',
    anonymousUser: 'A local',
    confirmation: '{{name}} confirmed it',
    sources: {
      user: '{{name}} paid this',
      menu_scan: '{{name}} snapped the menu',
      website: 'The restaurant’s website',
      owner: 'The restaurant’s owner',
      team: 'The Fairplate team checked it',
    },
    showMore_one: 'Show 1 earlier report',
    showMore_other: 'Show {{count}} earlier reports',
    removed: 'This price has been removed',
    offline: 'The reports will load when you’re back.',
    queued: 'Your price for this dish is waiting to send.',
    confirm: 'I paid {{price}} too',
    differentPrice: 'It’s a different price',
    correct: 'What’s wrong?',
    readOn: 'Read on {{day}}',
  },
  thread: {
    subtitle: 'From a local food group’s post',
    addPrice: 'Add what you paid',
    postedOn: 'Posted on {{day}}. The price may have changed since.',
    openPost: 'Read the post',
  },
  myPrices: {
    title: 'My prices',
    emptyTitle: 'No prices yet',
    emptyMessage: 'Next time you eat out, add what you paid.',
    add: 'Add a meal',
    currentPrice: 'Now {{price}}',
    removalQueued: 'Waiting to be removed',
    restaurantRemoved: 'Place not listed',
    hiddenReasons: {
      pending: 'Only you see this until we’ve checked the place.',
      removed: 'Nobody else sees this price.',
    },
    remove: 'Remove {{dishName}}',
    removeTitle: 'Remove this price?',
    removeMessage:
      'Your report for {{dishName}} goes, along with any Heat it earned.',
    removeConfirm: 'Remove price',
  },
  queue: {
    title: 'Waiting to send',
    notSent: 'Not sent',
    offline: 'Everything here is safe on your phone until you’re back.',
    emptyTitle: 'Nothing is waiting',
    emptyMessage: 'What you add offline stays here until it’s sent.',
    summary: '{{subject}} at {{restaurantName}}',
    menuLines_one: '1 menu price',
    menuLines_other: '{{count}} menu prices',
    mealPhoto: 'Photo of {{dishName}}',
    photo: 'Photo',
    prices_one: '1 price',
    prices_other: '{{count}} prices',
    recommendation: 'Recommendation',
    mapsApp: 'Directions: {{name}}',
    city: 'Your city: {{name}}',
    removal: 'Remove: {{subject}}',
    vote: { up: 'Up-vote', down: 'Down-vote', removed: 'Vote taken back' },
    reasons: {
      failed: 'We couldn’t get this through. Try it again.',
      replacing:
        'Your changes weren’t saved. Edit it again, or retry as it is.',
    },
    rateLimited:
      'You’ve added a lot in a short time. We’ll send this a little later.',
    discardTitle: 'Discard this?',
    discardMessage: '{{summary}} won’t be sent.',
    keep: 'Keep it',
    card: {
      waiting: {
        meals_one: '1 meal waiting to send',
        meals_other: '{{count}} meals waiting to send',
        items_one: '1 item waiting to send',
        items_other: '{{count}} items waiting to send',
      },
      failed: {
        meals_one: '1 meal couldn’t be sent',
        meals_other: '{{count}} meals couldn’t be sent',
        items_one: '1 item couldn’t be sent',
        items_other: '{{count}} items couldn’t be sent',
      },
    },
    rejected: {
      priceReport: 'A price couldn’t be sent. {{reason}}',
      menuLines: 'A menu couldn’t be sent. {{reason}}',
      mealPhoto: 'Your price is saved, but its photo isn’t. {{reason}}',
      restaurantPhoto: 'A photo couldn’t be sent. {{reason}}',
      recommendation: 'A recommendation couldn’t be sent. {{reason}}',
      mapsApp: 'Your maps app couldn’t be saved. {{reason}}',
      city: 'Your city couldn’t be saved. {{reason}}',
      vote: 'A vote couldn’t be sent. {{reason}}',
      mealCorrection: 'A correction couldn’t be sent. {{reason}}',
      report: 'A report couldn’t be sent. {{reason}}',
      removal: 'A price couldn’t be removed. {{reason}}',
    },
  },
  signOut: {
    title: 'Sign out?',
    message: 'You can still look around without an account.',
    unsentTitle_one: '1 item hasn’t been sent',
    unsentTitle_other: '{{count}} items haven’t been sent',
    unsentMessage_one:
      'It stays on this phone, and is only sent if you sign in to this account again.',
    unsentMessage_other:
      'They stay on this phone, and are only sent if you sign in to this account again.',
    confirm: 'Sign out',
    confirmAnyway: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
} as const;
