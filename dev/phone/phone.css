@import '../fonts.css';

:root {
  color-scheme: light dark;
  --inset-top: 47px;
  --inset-bottom: 34px;
  --status-bar-margin: 30px;
}

/* A small phone has a short status bar and no home indicator. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-bar-margin: 8px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* A phone's multiline input grows and shrinks with its text. */
textarea {
  field-sizing: content;
}

/* SafeAreaProvider measures this element, and CSS cannot set env(safe-area-inset-*). */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* Set by textSize.ts. */
[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/* The status bar and home indicator: white on a dark backdrop and black on a light one. */
body::before,
body::after {
  content: '';
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) brightness(0.8) contrast(100) invert(1);
}

body::before {
  inset: 0 var(--status-bar-margin) auto;
  height: var(--inset-top);
  mask:
    url('status-bar-clock.svg') left 60% no-repeat,
    url('status-bar-icons.svg') right 60% no-repeat;
}

body::after {
  inset: auto 33% 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
}

.web-view {
  flex: 1;
  width: 100%;
  border: 0;
}

.auth-browser {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: calc(100% - var(--inset-top) - 8px);
  max-height: none;
  margin: auto 0 0;
  padding: 0;
  border: 0;
  border-radius: 12px 12px 0 0;
  font:
    15px Inter-SemiBold,
    sans-serif;

  header {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    border-bottom: 1px solid light-dark(#e1e4e8, #363c44);
  }

  button {
    justify-self: start;
    padding: 14px 16px;
    border: 0;
    outline: none;
    background: none;
    color: light-dark(#0060df, #7db4ff);
    font: inherit;
  }
}
