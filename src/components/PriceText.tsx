import { formatPrice, type CurrencyFormat } from '../format';
import { Text, type TextProps } from './Text';

interface PriceTextProps extends Omit<TextProps, 'children'> {
  price: string;
  city: CurrencyFormat;
}

export function PriceText({ price, city, ...textProps }: PriceTextProps) {
  return (
    <Text variant="price" {...textProps}>
      {formatPrice(price, city)}
    </Text>
  );
}
