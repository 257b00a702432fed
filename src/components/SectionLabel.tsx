import { Text, type TextProps } from './Text';

/** The small upper-case heading above a group of rows. */
export function SectionLabel(props: TextProps) {
  return (
    <Text role="heading" variant="overline" color="textSecondary" {...props} />
  );
}
