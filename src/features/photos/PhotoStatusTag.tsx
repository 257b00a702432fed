import { useTranslation } from 'react-i18next';
import type { Photo } from '../../api/photos';
import { Tag } from '../../components/Tag';
import { colors } from '../../theme';

const STATUS_STYLES = {
  pending: {
    icon: 'hourglass',
    color: colors.warning,
    backgroundColor: colors.warningTint,
  },
  rejected: {
    icon: 'close-circle',
    color: colors.danger,
    backgroundColor: colors.dangerTint,
  },
} as const;

/** Renders nothing for an approved photo. */
export function PhotoStatusTag({ photo: { status } }: { photo: Photo }) {
  const { t } = useTranslation('photos');
  return status === 'approved' ? null : (
    <Tag text={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />
  );
}
