import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { ReviewValues } from './reviewLines';

/** Ticks every line or, if all are ticked, unticks them. */
export function TickAllButton({ form }: { form: UseFormReturn<ReviewValues> }) {
  const { t } = useTranslation('menuScan');
  const lines = useWatch({ control: form.control, name: 'lines' });
  const areAllTicked = lines.every(line => line.isTicked);
  return (
    <Button
      title={t(areAllTicked ? 'review.untickAll' : 'review.tickAll')}
      variant="text"
      size="small"
      onPress={() =>
        lines.forEach((_, index) =>
          form.setValue(`lines.${index}.isTicked`, !areAllTicked),
        )
      }
    />
  );
}
