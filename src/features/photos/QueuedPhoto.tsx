import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Tag } from '../../components/Tag';
import {
  useQueuedMutations,
  useUploadProgress,
} from '../../offline/OfflineQueueContext';
import type { LocalPhoto } from '../../services';
import { createThemedStyles, radii, spacing } from '../../theme';

interface QueuedPhotoProps {
  clientId: string;
  photo: LocalPhoto;
  hasFailed: boolean;
}

/** The user's unsent photos of a restaurant, oldest first. */
export function useQueuedPhotos(restaurantId: string): QueuedPhotoProps[] {
  return useQueuedMutations().flatMap(({ clientId, payload, status }) =>
    payload.kind === 'restaurantPhoto' && payload.restaurantId === restaurantId
      ? [{ clientId, photo: payload.photo, hasFailed: status !== 'pending' }]
      : [],
  );
}

function UploadProgress({ percent }: { percent: number }) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('queued.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

/** Fills its parent with an unsent photo, under its upload progress or its state in the queue. */
export function QueuedPhoto({ clientId, photo, hasFailed }: QueuedPhotoProps) {
  const { t } = useTranslation('photos');
  const fraction = useUploadProgress(clientId);

  function renderStatus() {
    if (fraction !== null) {
      return <UploadProgress percent={Math.round(fraction * 100)} />;
    }
    return hasFailed ? (
      <Tag
        text={t('queued.failed')}
        icon="alert-circle"
        color="danger"
        backgroundColor="dangerTint"
      />
    ) : (
      <Tag text={t('queued.waiting')} icon="cloud-upload" />
    );
  }

  return (
    <>
      <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
      {renderStatus()}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  progress: { height: '100%', backgroundColor: colors.primary },
}));
