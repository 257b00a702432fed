export {
  type ClassifierContext,
  classifyDishes,
  type PricedDish,
} from './classify-dishes.js';
export { getIllustrationKind } from './illustration-kind.js';
export { hasVegetarianEvidence } from './vegetarian-evidence.js';
export { mentionsFood } from './mentions-food.js';
