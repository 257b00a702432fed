import { useTranslation } from 'react-i18next';
import { getErrorCodeMessage, OFFLINE_CODE } from '../../api/errors';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { NO_LINES_CODE, TIMEOUT_CODE, type ScanErrorCode } from './useMenuScan';

/** Sending the same photo again would fail in the same way. */
const PHOTO_ERROR_CODES: ScanErrorCode[] = [
  NO_LINES_CODE,
  'unsupported_image',
  'image_too_large',
  'photo_too_large',
];

const CAUSES: Partial<Record<ScanErrorCode, 'noLines' | 'timeout' | 'busy'>> = {
  [NO_LINES_CODE]: 'noLines',
  [TIMEOUT_CODE]: 'timeout',
  menu_scan_busy: 'busy',
};

interface FailureStepProps {
  errorCode: ScanErrorCode;
  onResend: () => void;
  onRetake: () => void;
  onAddManually: () => void;
}

export function FailureStep({
  errorCode,
  onResend,
  onRetake,
  onAddManually,
}: FailureStepProps) {
  const { t } = useTranslation('menuScan');
  const isPhotoError = PHOTO_ERROR_CODES.includes(errorCode);
  const cause = CAUSES[errorCode];
  return (
    <FormScreen
      title={t('title')}
      leading="close"
      footer={
        <>
          <Button
            title={t('failure.tryAgain')}
            onPress={isPhotoError ? onRetake : onResend}
          />
          <Button
            title={t('addByHand')}
            variant="secondary"
            onPress={onAddManually}
          />
        </>
      }
    >
      <EmptyState
        illustration={errorCode === OFFLINE_CODE ? 'antenna' : 'magnifier'}
        tint="blue"
        title={t('failure.title')}
        message={cause ? t(`failure.${cause}`) : getErrorCodeMessage(errorCode)}
      >
        {!isPhotoError && (
          <Button
            title={t('failure.otherPhoto')}
            variant="text"
            onPress={onRetake}
          />
        )}
      </EmptyState>
    </FormScreen>
  );
}
