import { FLAT, RULE } from './classify-pixels.js';

// In pixels, for capitals of about 25.
const MIN_RULE_LENGTH = 45;
const MAX_RULE_THICKNESS = 7;

function measureThickness(classes: Uint8Array, width: number, index: number) {
  let thickness = 1;
  for (const step of [-width, width]) {
    for (
      let next = index + step;
      classes[next] === classes[index] && thickness <= MAX_RULE_THICKNESS;
      next += step
    ) {
      thickness++;
    }
  }
  return thickness;
}

/**
 * Reclassifies thin horizontal lines as RULE: underlines, table borders and blurred dot leaders,
 * which would join the letters that they touch into one shape. Strokes that cross them stay.
 */
export function markRules(classes: Uint8Array, width: number): void {
  const ruleIndexes: number[] = [];
  let start = 0;
  for (let end = 1; end <= classes.length; end++) {
    if (classes[end] === classes[start]) continue;
    if (classes[start] !== FLAT && end - start >= MIN_RULE_LENGTH) {
      for (let index = start; index < end; index++) {
        if (measureThickness(classes, width, index) <= MAX_RULE_THICKNESS)
          ruleIndexes.push(index);
      }
    }
    start = end;
  }
  for (const ruleIndex of ruleIndexes) {
    const pixelClass = classes[ruleIndex];
    if (pixelClass === RULE) continue;
    let index = ruleIndex;
    while (classes[index - width] === pixelClass) index -= width;
    for (; classes[index] === pixelClass; index += width) classes[index] = RULE;
  }
}
