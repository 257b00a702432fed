import { Touchable, type TouchableProps } from './Touchable';

/**
 * A pressable region that contains other controls, such as a card with a label
 * chip. Screen readers cannot reach a control nested in a button, so the region
 * is not one: give its main content `accessible role="button"` instead.
 */
export function PressableArea(props: TouchableProps) {
  return (
    <Touchable accessible={false} role={undefined} tabIndex={-1} {...props} />
  );
}
