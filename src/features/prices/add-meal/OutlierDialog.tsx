import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { formatPrice, type CurrencyFormat } from '../../../format';

interface OutlierDialogProps {
  price: string;
  currentPrice: string;
  city: CurrencyFormat;
  /** Called once the dialog has closed, when a field can take the focus again. */
  onClose: (isConfirmed: boolean) => void;
}

/** "Is $85.00 right?" Opens when it mounts. */
export function OutlierDialog({
  price,
  currentPrice,
  city,
  onClose,
}: OutlierDialogProps) {
  const { t } = useTranslation('prices');
  const [isConfirmed, setIsConfirmed] = useState<boolean | null>(null);
  const prices = {
    price: formatPrice(price, city),
    currentPrice: formatPrice(currentPrice, city),
  };
  return (
    <ConfirmDialog
      isVisible={isConfirmed === null}
      title={t('outlier.title', prices)}
      message={t('outlier.message', prices)}
      confirmLabel={t('outlier.confirm', prices)}
      cancelLabel={t('outlier.cancel')}
      onConfirm={() => setIsConfirmed(true)}
      onCancel={() => setIsConfirmed(false)}
      onHidden={() => onClose(isConfirmed === true)}
    />
  );
}
