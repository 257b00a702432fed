import type { MealResponse } from '../modules/cards/meal-response.js';

export const LABELS: Record<
  MealResponse['label'],
  { name: string; meaning: string }
> = {
  verified: {
    name: 'Verified',
    meaning:
      'Two locals reported this price, or our team checked it. It is not a guarantee.',
  },
  spotted: {
    name: 'Spotted by',
    meaning: 'One person reported it. Take it as a tip.',
  },
  from_restaurant: {
    name: 'From the restaurant',
    meaning: 'From its website or owner. No local has checked it yet.',
  },
  needs_check: {
    name: 'Needs check',
    meaning: 'It was verified before, but not recently.',
  },
  said_in_thread: {
    name: 'Said in the thread',
    meaning: 'What people wrote in a local food group’s post. It is unchecked.',
  },
};

export function formatLabel(
  label: MealResponse['label'],
  spotterName?: string | null,
): string {
  return label === 'spotted'
    ? `${LABELS.spotted.name} ${spotterName ?? 'a local'}`
    : LABELS[label].name;
}
