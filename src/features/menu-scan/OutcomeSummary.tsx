import { useTranslation } from 'react-i18next';
import type { CreatedPriceReport } from '../../api/prices';
import { Notice } from '../../components/Notice';

type Outcome = CreatedPriceReport['outcome'];

const GROUPS = [
  {
    name: 'verified',
    tone: 'success',
    icon: 'checkmark-circle',
    outcomes: ['verified'],
  },
  {
    name: 'spotted',
    tone: 'info',
    icon: 'eye',
    outcomes: ['new_price', 'too_old_to_pair'],
  },
  {
    name: 'listed',
    tone: 'info',
    icon: 'time',
    outcomes: ['confirmed', 'repeat', 'superseded'],
  },
] as const;

/** How many lines of a saved menu became Verified, are new, or changed nothing. */
export function OutcomeSummary({ outcomes }: { outcomes: Outcome[] }) {
  const { t } = useTranslation('menuScan');
  return GROUPS.map(({ name, tone, icon, outcomes: groupOutcomes }) => {
    const count = outcomes.filter(outcome =>
      groupOutcomes.some(other => other === outcome),
    ).length;
    return (
      count > 0 && (
        <Notice
          key={name}
          tone={tone}
          icon={icon}
          message={t(`saved.outcomes.${name}`, { count })}
        />
      )
    );
  });
}
