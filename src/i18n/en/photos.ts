export const photos = {
  addPhoto: 'Add photo',
  picker: {
    title: 'Add a photo',
    camera: 'Take a photo',
    library: 'Choose from library',
    cameraUnavailable:
      'This device has no camera. Choose a photo from your library instead.',
    failed: 'That photo couldn’t be opened. Try another one.',
  },
  cameraDenied: {
    title: 'Camera access is off',
    message:
      'Allow the camera for Fairplate in Settings to take photos of meals and menus.',
    openSettings: 'Open Settings',
  },
  categories: {
    food: 'Food',
    menu: 'Menu',
    front: 'Front',
    inside: 'Inside',
  },
  statuses: { pending: 'Waiting for review', rejected: 'Not approved' },
  statusDetails: {
    pending: 'Only you can see this photo until we’ve checked it.',
    rejected:
      'Only you can see this photo. It doesn’t count towards your five.',
  },
  position: '{{position}}/{{total}}',
  description: '{{category}} photo {{position}} of {{total}}',
  form: {
    preview: 'The photo you chose',
    change: 'Change photo',
    category: 'What does it show?',
    categoryRequired: 'Choose what the photo shows.',
    reviewNotice:
      'We check every photo before others see it, and remove its location data.',
    submit: 'Add photo',
    offline: 'We’ll send this later.',
    outcomes: {
      sent: 'Photo added. It shows once we’ve checked it.',
      waiting: 'Photo saved on your phone, and waiting to send',
    },
  },
  queued: {
    waiting: 'Waiting to send',
    waitingLabel: 'Your photo, waiting to send',
    failed: 'Not sent',
    failedLabel: 'Your photo, not sent',
    uploading: 'Uploading',
  },
  section: {
    title: 'Photos',
    add: 'Add yours',
    emptyTitle: 'Add the first photo',
    emptyMessage: 'The front, the room, the menu or your plate',
  },
  viewer: {
    author: 'By {{username}}',
    ownAuthor: 'By you',
    previous: 'Previous photo',
    next: 'Next photo',
    report: 'Report photo',
    delete: 'Delete photo',
    deleteTitle: 'Delete this photo?',
    deleteMessage: 'It will be removed from Fairplate for good.',
    deleted: 'Photo deleted',
  },
} as const;
