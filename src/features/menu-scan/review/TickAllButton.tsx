import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { ReviewValues } from './reviewLines';

/** Unticks every line or, if none is ticked, ticks those that have no flag. */
export function TickAllButton({ form }: { form: UseFormReturn<ReviewValues> }) {
  const { t } = useTranslation('menuScan');
  const lines = useWatch({ control: form.control, name: 'lines' });
  const isAnyTicked = lines.some(line => line.isTicked);
  return (
    <Button
      title={t(isAnyTicked ? 'review.untickAll' : 'review.tickAll')}
      variant="text"
      size="small"
      onPress={() =>
        lines.forEach((line, index) =>
          form.setValue(`lines.${index}.isTicked`, !isAnyTicked && !line.flag),
        )
      }
    />
  );
}
