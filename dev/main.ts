const MAX_PHONE_WIDTH = 600;

// A wide window shows the controls and loads this page again in a phone-sized frame, so
// that the app's modals and window dimensions are those of a phone.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  await import('./controls/main');
} else {
  await import('./phone/main');
}

export {};
