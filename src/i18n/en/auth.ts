export const auth = {
  headlines: {
    default: 'Sign in to Fairplate',
    addPrice: 'Sign in to add a price',
    vote: 'Sign in to vote',
    follow: 'Sign in to follow',
    addPhoto: 'Sign in to add a photo',
    recommend: 'Sign in to recommend a place',
    report: 'Sign in to report',
    block: 'Sign in to block',
  },
  subtitles: {
    default:
      'Add the prices you pay, save Foodlists and earn Heat along the way.',
    addPrice:
      'Your name goes next to what you spot, so neighbours know who to thank.',
    vote: 'One local, one vote. That’s what keeps the lists honest.',
    follow: 'Keep the lists and locals you trust close at hand.',
    addPhoto: 'Show your neighbours what the place is really like.',
    recommend: 'Your recommendation counts in Local favourites.',
    report: 'Only our team sees your report.',
    block: 'They won’t be told that it was you.',
  },
  providers: {
    apple: 'Continue with Apple',
    google: 'Continue with Google',
    whatsapp: 'Continue with WhatsApp',
    email: 'Continue with email',
  },
  noProviders:
    'Signing in isn’t available right now. You can still look around.',
  cancelled:
    'Sign-in was cancelled. Choose a way to continue when you’re ready.',
  consent:
    'By continuing you accept the <terms>Terms</terms> and <privacy>Privacy policy</privacy>.',
  startAgain: 'Start again',
  phone: {
    title: 'What’s your WhatsApp number?',
    subtitle: 'We’ll send you a 6-digit code on WhatsApp.',
    country: 'Country',
    chooseCountry: 'Choose your country',
    label: 'Phone number',
    hint: 'Other members never see your number.',
    required: 'Enter your WhatsApp number.',
    submit: 'Send code',
  },
  countries: {
    title: 'Choose a country',
    searchLabel: 'Search by name or code',
    emptyTitle: 'No country matches “{{query}}”',
    emptyMessage: 'Try its name in English, or a calling code like +44.',
  },
  email: {
    title: 'Continue with email',
    loadFailed:
      'We couldn’t open the sign-in page. Check your connection and try again.',
  },
  code: {
    title: 'Enter your code',
    sentByWhatsApp: 'We sent 6 digits on WhatsApp to',
    sentByEmail: 'We emailed 6 digits to',
    label: '6-digit code',
    submit: 'Continue',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{seconds}} s',
    resent: 'We sent a new code.',
  },
  username: {
    title: 'Pick a username',
    subtitle: 'It shows next to the prices you spot. You can change it later.',
    label: 'Username',
    hint: '3 to 20 letters, numbers, dots or underscores.',
    available: '{{username}} is available.',
    tooShort: 'Use at least 3 characters.',
    tooLong: 'Use 20 characters or fewer.',
    invalidCharacters:
      'Use only letters A to Z, numbers, dots and underscores.',
    submit: 'Create account',
  },
  foodFriend: {
    label: 'Food friend',
    hint: 'It keeps you company, and stands in for your photo.',
  },
} as const;
