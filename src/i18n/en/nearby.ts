export const nearby = {
  nearYou: 'Near you',
  withinRadius: 'Within 5 km · {{city}}',
  wholeCity: 'Whole city',
  changeLocationHint: 'Changes the location',
  openProfile: 'Your profile',
  add: 'Add a meal, menu or place',
  filters: {
    categories: 'Category',
    all: 'All',
    verifiedOnly: 'Verified only',
    openNow: 'Open now',
    maxPrice: 'Max price',
    upTo: 'Up to {{price}}',
    clearHint: 'Clears this filter',
    clear: 'Clear filters',
  },
  sections: {
    cheapEats: { title: 'Cheap eats', note: 'Lowest price first' },
    favourites: { title: 'Local favourites', note: 'Most up-voted' },
    moreCheapEats: { title: 'More cheap eats', note: 'Lowest price first' },
    unpriced: { title: 'Need a first price', note: 'Been here? Add one' },
  },
  netVotes_one: '{{count}} up-vote',
  netVotes_other: '{{count}} up-votes',
  noPrices: 'No prices yet',
  addPrice: 'Add a price',
  addPriceAt: 'Add a price at {{restaurant}}',
  empty: {
    title: 'Nothing here yet — add the first meal',
    message:
      'Know a good local spot in {{city}}? One price gets the city started.',
    action: 'Add a meal',
  },
  outOfRange: {
    title: 'No prices within 5 km of you',
    message: 'Locals have added prices elsewhere in {{city}}.',
    action: 'Show all of {{city}}',
  },
  noMatches: {
    title: 'No prices match these filters',
    message: 'Try fewer filters to see more.',
  },
  refreshFailed: 'We couldn’t refresh. These prices are from {{time}}.',
  pageFailed: 'We couldn’t load any more.',
  locationFailures: {
    denied:
      'Fairplate can’t use your location any more, so this is all of {{city}}.',
    unavailable:
      'Location is switched off. These prices are from around where you last were.',
    timeout:
      'We couldn’t find where you are. These prices are from around where you last were.',
  },
  changeLocation: 'Change location',
} as const;
