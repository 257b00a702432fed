import { formatPrice, type CurrencyFormat } from '../../domain/format-price.js';
import type { MealResponse } from '../../modules/cards/meal-response.js';
import { formatLabel, LABELS } from '../price-text.js';

type LabelledPrice = Pick<MealResponse, 'currentPrice' | 'label'> &
  Partial<Pick<MealResponse, 'spottedBy'>>;

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

/** Formats a `day` of the form YYYY-MM-DD as "3 Jan 2027". */
export function formatDay(day: string): string {
  return dayFormat.format(new Date(day));
}

export function presentPrice(
  { currentPrice, label, spottedBy }: LabelledPrice,
  city: CurrencyFormat,
) {
  return {
    amount: formatPrice(currentPrice, city),
    label,
    labelText: formatLabel(label, spottedBy?.username),
  };
}

/** The data of `partials/legend.eta`: each of `labels` once, with its meaning. */
export function presentLegend(labels: string[]) {
  return Object.entries(LABELS)
    .filter(([label]) => labels.includes(label))
    .map(([label, { name, meaning }]) => ({ label, labelText: name, meaning }));
}
