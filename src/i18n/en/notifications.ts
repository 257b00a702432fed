export const notifications = {
  title: 'Notifications',
  delivery:
    'Notifications appear at the top of the screen while Fairplate is open. Any you miss show the next time you open it. You get at most 3 a day.',
  topics: 'Tell me when',
  listChanges: {
    title: 'A saved list changes',
    subtitle: 'A place is added or taken off',
  },
  upvotes: {
    title: 'Someone up-votes my add',
    subtitle: 'A place or price that you shared',
  },
  quietHours: {
    section: 'Quiet hours',
    title: 'Pause notifications',
    subtitle: 'They wait until quiet hours end',
    quietStart: 'From',
    quietEnd: 'Until',
    timeZone: 'Times follow your phone’s time zone.',
    equalTimes: 'Quiet hours can’t start and end at the same time.',
    picker: {
      quietStart: 'Quiet hours start',
      quietEnd: 'Quiet hours end',
      hour: 'Hour',
      minute: 'Minute',
      confirm: 'Set to {{time}}',
    },
  },
  saveFailed: 'That setting wasn’t saved. {{reason}}',
  offline: 'Reconnect to change these settings.',
  banner: {
    listChangedTitle: 'A saved list changed',
    listChangedMessage: 'See what’s different in {{title}}',
    upvoteTitle: 'Someone up-voted your add',
    upvoteMessage: 'Another local loves {{name}}',
    dismiss: 'Dismiss notification',
  },
} as const;
