import { useTranslation } from 'react-i18next';
import type { Photo } from '../../api/photos';
import { Tag } from '../../components/Tag';

const STATUS_STYLES = {
  pending: {
    icon: 'hourglass',
    color: 'warning',
    backgroundColor: 'warningTint',
  },
  rejected: {
    icon: 'close-circle',
    color: 'danger',
    backgroundColor: 'dangerTint',
  },
} as const;

/** Renders nothing for an approved photo. */
export function PhotoStatusTag({ photo: { status } }: { photo: Photo }) {
  const { t } = useTranslation('photos');
  return status === 'approved' ? null : (
    <Tag text={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />
  );
}
