const SKIP_DESCRIPTIONS = {
  brandedChain: 'skipped: tagged with a brand',
  rejectedChain: 'skipped: a chain that the team rejected',
  unnamed: 'skipped: no name',
  facility: 'skipped: a facility, such as a dining area or a concession',
  duplicate: 'skipped: same name within 100 m of another',
  notOpenToPublic: 'skipped: private or closed',
  noPosition: 'skipped: no coordinates (query with "out center")',
  outsideCity: 'skipped: more than 100 km from the city',
  outsideCountry: 'skipped: in another country',
  otherAmenity: 'skipped: not a restaurant, cafe or fast food',
};

/** What an import can do with an entry or a stored restaurant, in the order and words of its report. */
const OUTCOME_DESCRIPTIONS = {
  listed: 'added and listed',
  suspectedChain: 'held for review as a suspected chain',
  sentForReview:
    'sent for review: closed, no longer in the file, or a facility',
  updated: 'updated',
  unchanged: 'unchanged',
  ...SKIP_DESCRIPTIONS,
};

export type SkipReason = keyof typeof SKIP_DESCRIPTIONS;
export type Outcome = keyof typeof OUTCOME_DESCRIPTIONS;
export type OutcomeCounts = Partial<Record<Outcome, number>>;

export function countOutcomes(outcomes: Outcome[]): OutcomeCounts {
  const counts: OutcomeCounts = {};
  for (const outcome of outcomes) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function formatOutcomeCounts(counts: OutcomeCounts): string {
  const countsByOutcome = new Map(Object.entries(counts));
  return Object.entries(OUTCOME_DESCRIPTIONS)
    .filter(([outcome]) => countsByOutcome.has(outcome))
    .map(
      ([outcome, description]) =>
        `${String(countsByOutcome.get(outcome)).padStart(7)}  ${description}`,
    )
    .join('\n');
}
