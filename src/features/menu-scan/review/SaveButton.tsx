import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { isIncluded, type ReviewValues } from './reviewLines';

interface SaveButtonProps {
  control: Control<ReviewValues>;
  isSaving: boolean;
  onPress: () => void;
}

/** Watches the lines itself, so that typing does not render the whole review again. */
export function SaveButton({ control, isSaving, onPress }: SaveButtonProps) {
  const { t } = useTranslation('menuScan');
  const count = useWatch({ control, name: 'lines' }).filter(isIncluded).length;
  return (
    <Button
      title={t('review.save', { count })}
      disabled={count === 0}
      isLoading={isSaving}
      onPress={onPress}
    />
  );
}
