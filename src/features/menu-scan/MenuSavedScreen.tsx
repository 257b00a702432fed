import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useQueuedMutations,
  useSendResult,
} from '../../offline/OfflineQueueContext';
import type {
  MenuLinesPayload,
  QueuedMutation,
} from '../../offline/queueTypes';
import { QueuedEntryCard } from '../prices/queue/QueuedEntryCard';
import { SavedSheet } from '../prices/SavedSheet';
import { OutcomeSummary } from './OutcomeSummary';

const ILLUSTRATIONS = {
  sent: 'party',
  verified: 'party',
  waiting: 'outbox',
  failed: 'warning',
} as const;

type Props = StaticScreenProps<{ clientId: string; payload: MenuLinesPayload }>;

function getStatus(entry: QueuedMutation | undefined, verifiedCount: number) {
  if (!entry) {
    return verifiedCount > 0 ? 'verified' : 'sent';
  }
  return entry.status === 'pending' ? 'waiting' : 'failed';
}

/** Follows its queue entry, so a queued menu shows its Heat as soon as it is sent. */
export function MenuSavedScreen({ route }: Props) {
  const { clientId, payload } = route.params;
  const { t } = useTranslation('menuScan');
  const entry = useQueuedMutations().find(item => item.clientId === clientId);
  const outcomes = useSendResult(clientId)?.lineOutcomes ?? [];
  const verifiedCount = outcomes.filter(
    outcome => outcome === 'verified',
  ).length;
  const status = getStatus(entry, verifiedCount);
  return (
    <SavedSheet
      clientId={clientId}
      restaurant={payload.restaurant}
      illustration={ILLUSTRATIONS[status]}
      title={t(`saved.${status}.title`, {
        count: status === 'verified' ? verifiedCount : payload.lines.length,
      })}
      message={t(`saved.${status}.message`, { name: payload.restaurant.name })}
      isFailed={status === 'failed'}
      addMore={{ title: t('saved.anotherPage'), route: 'MenuScan' }}
      undoneMessage={t('saved.undone')}
    >
      {entry ? (
        <QueuedEntryCard entry={entry} />
      ) : (
        <OutcomeSummary outcomes={outcomes} />
      )}
    </SavedSheet>
  );
}
