import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { MAX_MENU_LINES } from '../../../domain';
import type { RestaurantChoice } from '../../../offline/queueTypes';
import { useIsOffline } from '../../../offline/useIsOffline';
import { spacing } from '../../../theme';
import { OutlierDialog } from '../../prices/OutlierDialog';
import { LineRow } from './LineRow';
import { RetakeButton } from './RetakeButton';
import { BLANK_LINE, getGroupHeading } from './reviewLines';
import { ReviewSummary } from './ReviewSummary';
import { SaveButton } from './SaveButton';
import { TickAllButton } from './TickAllButton';
import { useReviewForm, type ReviewSource } from './useReviewForm';

interface ReviewStepProps {
  restaurant: RestaurantChoice;
  source: ReviewSource;
  onRetake?: () => void;
}

export function ReviewStep({ restaurant, source, onRetake }: ReviewStepProps) {
  const { t } = useTranslation('menuScan');
  const isOffline = useIsOffline();
  const {
    form,
    lineArray,
    initialLineCount,
    findDish,
    outliers,
    handleOutlierClose,
    isSaving,
    submit,
  } = useReviewForm(restaurant, source);
  const { control, formState, setFocus } = form;
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const focusPrice = useCallback(
    (index: number) => setFocus(`lines.${index}.price`),
    [setFocus],
  );
  const isNewScan = 'scannedLines' in source;
  const formError = formState.errors.root?.message;
  const photoUri = isNewScan ? source.photoUri : undefined;
  const headings = lineArray.fields.map((_, index, lines) =>
    getGroupHeading(lines, index),
  );
  const lineCount = lineArray.fields.length;

  return (
    <FormScreen
      title={t('review.title')}
      leading="close"
      trailing={onRetake && <RetakeButton onRetake={onRetake} />}
      isDirty={(formState.isDirty || isNewScan) && !isSaving}
      contentStyle={styles.content}
      footer={
        <>
          {formError && <Notice tone="danger" message={formError} />}
          <SaveButton
            control={control}
            isSaving={isSaving}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {isOffline && <OfflineBanner message={t('review.offline')} />}
      <ReviewSummary
        photoUri={photoUri}
        title={t(isNewScan ? 'review.readCount' : 'review.queuedCount', {
          count: initialLineCount,
        })}
      />
      <View style={styles.toolbar}>
        <Text
          variant="secondaryStrong"
          numberOfLines={2}
          style={styles.restaurantName}
        >
          {restaurant.name}
        </Text>
        <TickAllButton form={form} />
      </View>
      {lineArray.fields.map(({ id }, index) => (
        <Fragment key={id}>
          {headings[index] && (
            <SectionLabel style={styles.section}>
              {headings[index]}
            </SectionLabel>
          )}
          <LineRow
            findDish={findDish}
            photoUri={photoUri}
            control={control}
            index={index}
            rules={restaurant.city}
            isActive={index === activeIndex}
            onActivate={setActiveIndex}
            onDishNameDone={focusPrice}
          />
        </Fragment>
      ))}
      {lineCount < MAX_MENU_LINES && (
        <Button
          title={t('review.addLine')}
          icon="add"
          variant="text"
          onPress={() =>
            lineArray.append(BLANK_LINE, {
              focusName: `lines.${lineCount}.dishName`,
            })
          }
          style={styles.addLine}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('review.choicesTip')}
      </Text>
      {outliers && (
        <OutlierDialog
          outliers={outliers}
          city={restaurant.city}
          onClose={handleOutlierClose}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  restaurantName: { flex: 1 },
  section: { marginTop: spacing.sm },
  addLine: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
});
