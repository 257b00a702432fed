import { Dimensions, type TextProps } from 'react-native';
import { getDeviceState, watchDeviceState } from '../deviceState';

const TEXT_SELECTOR = 'body :is([dir], [dir] span, input, textarea)';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web leaves the two scaling props out of the DOM, so they are read from React. */
function getMaxFontScale(element: Element): number {
  const entries: [string, unknown][] = Object.entries(element);
  const entry = entries.find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleText(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute('data-scaled'));
  const measurements = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
    element.toggleAttribute('data-scaled', fontScale !== 1);
  }
}

/** Applies the simulated text size as a phone does: to text and to `useWindowDimensions`. */
export function simulateTextSize(): void {
  const observer = new MutationObserver(() =>
    scaleText(getDeviceState().fontScale),
  );
  // Registered before the app's listeners, which therefore receive the changed object.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = getDeviceState().fontScale;
  });
  watchDeviceState(
    state => state.fontScale,
    fontScale => {
      window.visualViewport?.dispatchEvent(new Event('resize'));
      scaleText(fontScale);
      observer.disconnect();
      if (fontScale !== 1) {
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributeFilter: ['class'],
        });
      }
    },
  );
  Dimensions.get('window').fontScale = getDeviceState().fontScale;
}
