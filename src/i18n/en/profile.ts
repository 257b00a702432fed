export const profile = {
  explorer: 'Explorer',
  explorerInCity: 'Explorer in {{city}}',
  foodFriend: 'Food friend',
  foodFriendLabel: 'Food friend: {{name}}',
  offline: 'This is the profile as last loaded.',
  stats: {
    heat: 'Heat',
    followers: 'Followers',
    followers_one: 'Follower',
    following: 'Following',
    label: '{{name}}: {{value}}',
  },
  heat: {
    title: 'How Heat works',
    introduction:
      'Heat shows how much someone has helped their neighbours eat well for less.',
    sources: {
      newPrice: 'Add a new price',
      confirmation: 'Confirm someone else’s price',
      verified: 'Your price becomes Verified',
      photo: 'Your photo is approved',
      restaurant: 'A place you added is approved',
    },
    points: '+{{points}}',
    limits:
      'One menu earns at most 10 for its new prices. Repeating your own price earns nothing.',
  },
  badges: {
    title: 'Badges',
    names: {
      first_spot: 'First spot',
      price_checker: 'Price checker',
      menu_reader: 'Menu reader',
      local_legend: 'Local legend',
    },
    goals: {
      first_spot: 'Add a first price',
      price_checker: 'Confirm 10 prices',
      menu_reader: 'Snap and save a menu',
      local_legend: 'Reach 250 Heat',
    },
    earned: 'Earned',
    progress: '{{progress}} of {{goal}}',
    label: '{{name}}: {{status}}',
  },
  menu: {
    title: 'Account',
    myPrices: 'My prices',
    myRecommendations: 'My recommendations',
    notifications: 'Notifications',
    signOut: 'Sign out',
  },
  guest: {
    title: 'Hello, neighbour',
    subtitle: 'You’re looking around as a guest',
    pitch: 'Become an Explorer',
    benefits: {
      prices: {
        title: 'Spot prices',
        message: 'Share what you paid.',
      },
      lists: {
        title: 'Save Foodlists',
        message: 'Follow lists and vote for places.',
      },
      heat: {
        title: 'Earn Heat and badges',
        message: 'Every price you add counts.',
      },
    },
    signIn: 'Sign in',
  },
  edit: {
    title: 'Edit profile',
    saved: 'Profile saved',
    city: 'City',
    cityHint: 'Shown on your profile.',
    chooseCity: 'Choose a city',
    mapsApp: 'Open directions in',
    mapsApps: { apple: 'Apple Maps', google: 'Google Maps', ask: 'Ask me' },
    addPhoto: 'Add photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    removePhotoTitle: 'Remove your photo?',
    removePhotoMessage: 'Your food friend or initial will show instead.',
    removeNewPhotoTitle: 'Remove your new photo?',
    removeNewPhotoMessage: 'Your current photo stays on your profile.',
    photoPending:
      'Our team checks every photo. Others will see yours once it’s approved.',
    photoRejected:
      'This photo wasn’t approved, so others can’t see it. Try another.',
  },
  other: {
    follow: 'Follow',
    following: 'Following',
    menu: 'Report or block',
    notFoundTitle: 'Profile not found',
    notFoundMessage:
      'This account may have been deleted, or it isn’t available to you.',
    goBack: 'Go back',
  },
  contributions: {
    prices_one: 'Price spotted',
    prices_other: 'Prices spotted',
    confirmations_one: 'Confirmed',
    confirmations_other: 'Confirmed',
    photos_one: 'Photo',
    photos_other: 'Photos',
  },
  recommendations: {
    title_zero: 'Recommends',
    title_one: 'Recommends 1 place',
    title_other: 'Recommends {{count}} places',
    emptyTitle: 'No places yet',
    emptyMessage: 'The places {{username}} recommends will show here.',
    more: 'Show more',
    retry: 'Couldn’t load more. Try again',
  },
  photoReview: {
    pending:
      'Your new photo is waiting for our team’s check. Others will see it once it’s approved.',
    rejected: 'Your new photo wasn’t approved, so others can’t see it.',
    change: 'Choose another',
  },
  signOutEverywhere: {
    title: 'Sign out everywhere',
    question: 'Sign out everywhere?',
    message:
      'You’ll be signed out on this phone and every other one. Do this if a phone is lost or someone else has your account.',
    confirm: 'Sign out everywhere',
    done: 'You’re signed out on all your phones.',
  },
  followLists: {
    followers: {
      title: 'No followers yet',
      message: 'People follow the locals whose prices they trust.',
    },
    following: {
      title: 'Not following anyone yet',
      message:
        'Tap a name in a price’s history to meet the local who spotted it.',
    },
  },
  about: {
    title: 'About',
    tagline:
      'What meals cost at local, family-run places, and how each price is known. Never chains.',
    labelsTitle: 'What the labels mean',
    labels: {
      verified:
        'Two independent locals reported the same price, or our team checked it. It isn’t a guarantee.',
      spotted:
        'One person reported the price. It’s a tip that awaits a second check.',
      from_restaurant:
        'From the restaurant’s website or its owner. No local has checked it yet.',
      needs_check: 'It was verified before, but not in the last 180 days.',
      said_in_thread:
        'What people wrote in a local food group’s post. It’s unchecked.',
    },
    helpTitle: 'Help and legal',
    contact: 'Contact us',
    terms: 'Terms',
    privacy: 'Privacy policy',
    creditsTitle: 'Credits',
    credits: {
      openStreetMap: {
        title: 'Restaurant data',
        source: '© OpenStreetMap contributors, under the ODbL',
      },
      geoNames: {
        title: 'Cities',
        source: 'Adapted from GeoNames, under CC BY 4.0',
      },
      fluentEmoji: {
        title: 'Illustrations',
        source: 'Fluent Emoji by Microsoft, under the MIT licence',
      },
      ionicons: {
        title: 'Icons',
        source: 'Ionicons by Ionic, under the MIT licence',
      },
      inter: {
        title: 'Typeface',
        source: 'Inter by Rasmus Andersson, under the SIL Open Font Licence',
      },
    },
  },
  deletion: {
    title: 'Delete account',
    headline: 'This can’t be undone',
    deletedTitle: 'Deleted for good',
    deleted:
      'Your profile, sign-in details, photos, votes, follows, Heat and badges, and anything still waiting to send.',
    keptTitle: 'Kept, without your name',
    kept: 'The prices and places you added, and your reports to our team. Prices will read “Spotted by a local”.',
    label: 'Type {{word}} to confirm',
    mismatch: 'Type {{word}} to delete your account.',
    word: 'DELETE',
    submit: 'Delete my account',
    done: 'Your account has been deleted.',
    unconfirmed:
      'We didn’t hear back, so we can’t tell yet whether your account was deleted. Check your connection and try again.',
  },
} as const;
