import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQueuedMutations } from '../../offline/OfflineQueueContext';
import type {
  MenuLinesPayload,
  QueuedMutation,
} from '../../offline/queueTypes';
import { QueuedEntryCard } from '../prices/queue/QueuedEntryCard';
import { SavedSheet } from '../prices/SavedSheet';

const ILLUSTRATIONS = {
  sent: 'party',
  waiting: 'outbox',
  failed: 'warning',
} as const;

type Props = StaticScreenProps<{ clientId: string; payload: MenuLinesPayload }>;

function getStatus(entry: QueuedMutation | undefined) {
  if (!entry) {
    return 'sent';
  }
  return entry.status === 'pending' ? 'waiting' : 'failed';
}

/** Follows its queue entry, so a queued menu shows its Heat as soon as it is sent. */
export function MenuSavedScreen({ route }: Props) {
  const { clientId, payload } = route.params;
  const { t } = useTranslation('menuScan');
  const entry = useQueuedMutations().find(item => item.clientId === clientId);
  const status = getStatus(entry);
  return (
    <SavedSheet
      clientId={clientId}
      restaurant={payload.restaurant}
      illustration={ILLUSTRATIONS[status]}
      title={t(`saved.${status}.title`, { count: payload.lines.length })}
      message={t(`saved.${status}.message`, { name: payload.restaurant.name })}
      isFailed={status === 'failed'}
      addMore={{ title: t('saved.anotherPage'), route: 'MenuScan' }}
      undoneMessage={t('saved.undone')}
    >
      {entry && <QueuedEntryCard entry={entry} />}
    </SavedSheet>
  );
}
