export const moderation = {
  report: {
    titles: {
      profile: 'Report this profile',
      profile_photo: 'Report this profile photo',
      photo: 'Report this photo',
      list: 'Report this Foodlist',
      meal: 'Report this price',
    },
    prompt: 'What’s wrong? Only our team sees your report.',
    reasons: {
      offensive: 'Offensive or explicit',
      offensive_username: 'Offensive username',
      impersonation: 'Pretending to be someone else',
      false_prices: 'Keeps adding false prices',
      false_price: 'The price is made up',
      spam: 'Spam or advertising',
      wrong_restaurant: 'Not from this place',
      privacy: 'Shows someone without their consent',
      misleading: 'Misleading or out of date',
      other: 'Something else',
    },
    note: 'Note',
    submit: 'Send report',
    sent: 'Thanks. Our team will take a look.',
  },
  safety: {
    unnamedTitle: 'A local',
    report: {
      profile: 'Report profile',
      profile_photo: 'Report profile photo',
      meal: 'Report this price',
    },
  },
  block: {
    unnamedUser: 'this person',
    action: 'Block this person',
    title: 'Block {{username}}?',
    message:
      'You won’t see their profile, photos or unchecked prices, and you’ll stop following each other. They won’t be told.',
    confirm: 'Block',
    done: 'Blocked {{username}}. You can undo this in Blocked users.',
  },
  blockedUsers: {
    title: 'Blocked users',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage:
      'To block someone, open their profile. Their photos and unchecked prices are then hidden from you.',
    unblock: 'Unblock',
    unblockLabel: 'Unblock {{username}}',
    unblocked: 'Unblocked {{username}}',
  },
} as const;
