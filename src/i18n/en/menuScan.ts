export const menuScan = {
  title: 'Snap menu',
  photo: 'Your menu photo',
  addByHand: 'Add meals by hand',
  capture: {
    title: 'Add a whole menu at once',
    message: 'We read the prices, and you check them before anything is saved.',
    tips: {
      frame: 'Fit one page in the frame',
      steady: 'Hold your phone straight and steady',
      light: 'Avoid glare and shadows',
    },
    camera: 'Take photo',
    library: 'Choose from library',
    restaurantRequired: 'Choose the place first.',
    offline: 'Reading a menu needs a connection.',
  },
  reading: {
    title: 'Reading the menu…',
    message: 'This usually takes a few seconds. We don’t keep the photo.',
  },
  failure: {
    title: 'Couldn’t read this menu — try again or add meals by hand.',
    tryAgain: 'Try again',
    otherPhoto: 'Use another photo',
    noLines:
      'We found no prices. Get closer, so that the print is sharp and fills the frame.',
    timeout: 'It took too long.',
    busy: 'We’re reading a lot of menus right now.',
  },
  review: {
    title: 'Check the menu',
    readCount_one: 'We read 1 price',
    readCount_other: 'We read {{count}} prices',
    queuedCount_one: '1 price to send',
    queuedCount_other: '{{count}} prices to send',
    instruction:
      'Fix or untick anything that’s wrong. They’ll show as Spotted by you.',
    choicesTip:
      'Only meals show in Cheap eats. Tap a line to change what kind of dish it is.',
    viewPhoto: 'View your menu photo',
    tickAll: 'Tick all',
    untickAll: 'Untick all',
    addLine: 'Add a line',
    save_zero: 'Tick a line to save',
    save_one: 'Save 1 price',
    save_other: 'Save {{count}} prices',
    offline: 'We’ll send these when you’re back online.',
  },
  retake: {
    label: 'Retake photo',
    title: 'Retake the photo?',
    message: 'These lines and your changes will be lost.',
    confirm: 'Retake',
  },
  line: {
    tick: 'Save {{dishName}}',
    tickUnnamed: 'Save line {{number}}',
    dish: 'Dish, line {{number}}',
    dishPlaceholder: 'Dish',
    price: 'Price, line {{number}}',
    dishRepeated: 'Another ticked line has this name. Rename or untick one.',
  },
  flags: {
    lowConfidence: 'Hard to read. Please check this price.',
    outlier: 'Far from the other prices. Please check it.',
    changed: 'Far from the listed price. Please check it.',
    repeated: 'This name is here twice. Rename it to save both.',
  },
  saved: {
    sent: {
      title_one: '1 price added',
      title_other: '{{count}} prices added',
      message:
        'Thanks for helping out at {{name}}. New prices show as Spotted by you until another local confirms them.',
    },
    waiting: {
      title_one: '1 price waiting to send',
      title_other: '{{count}} prices waiting to send',
      message:
        'Saved on your phone. We’ll send the menu of {{name}} as soon as we can.',
    },
    failed: {
      title_one: '1 price not sent',
      title_other: '{{count}} prices not sent',
      message: 'The menu of {{name}} is still on your phone.',
    },
    anotherPage: 'Snap another page',
    undone: 'Prices removed',
  },
} as const;
