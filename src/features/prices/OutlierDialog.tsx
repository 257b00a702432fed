import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PriceText } from '../../components/PriceText';
import { Text } from '../../components/Text';
import { formatPrice, type CurrencyFormat } from '../../format';
import { spacing } from '../../theme';

export interface PriceOutlier {
  dishName: string;
  price: string;
  /** The price that it is far from. */
  basis: {
    kind: 'currentPrice' | 'referencePrice' | 'menuMedian';
    price: string;
  };
}

interface OutlierDialogProps {
  outliers: [PriceOutlier, ...PriceOutlier[]];
  city: CurrencyFormat;
  /** Called once the dialog has closed, when a field can take the focus again. */
  onClose: (isConfirmed: boolean) => void;
}

/** "Is $85.00 right?" Opens when it mounts. */
export function OutlierDialog({ outliers, city, onClose }: OutlierDialogProps) {
  const { t } = useTranslation('prices');
  const [isConfirmed, setIsConfirmed] = useState<boolean | null>(null);
  const [{ dishName, price, basis }] = outliers;
  const values = {
    count: outliers.length,
    dishName,
    price: formatPrice(price, city),
    basisPrice: formatPrice(basis.price, city),
  };
  const isList = outliers.length > 1;
  return (
    <ConfirmDialog
      isVisible={isConfirmed === null}
      title={t('outlier.title', values)}
      message={t(`outlier.messages.${isList ? 'list' : basis.kind}`, values)}
      confirmLabel={t('outlier.confirm', values)}
      cancelLabel={t('outlier.cancel', values)}
      onConfirm={() => setIsConfirmed(true)}
      onCancel={() => setIsConfirmed(false)}
      onHidden={() => onClose(isConfirmed === true)}
    >
      {isList &&
        outliers.map(outlier => (
          <View accessible key={outlier.dishName} style={styles.row}>
            <Text style={styles.dishName}>{outlier.dishName}</Text>
            <PriceText price={outlier.price} city={city} />
          </View>
        ))}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  dishName: { flexShrink: 1 },
});
