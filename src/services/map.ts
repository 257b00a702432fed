import type { ReactElement } from 'react';
import type { Insets, StyleProp, ViewStyle } from 'react-native';
import type { Coordinates } from './location';

export interface MapPin extends Coordinates {
  id: string;
  accessibilityLabel: string;
}

/** A map that fits all of its pins, and fits again when their coordinates change. */
export interface MapProps {
  pins: readonly MapPin[];
  /** Draws a pin, centered on its coordinates. */
  renderPin: (pin: MapPin, index: number, isSelected: boolean) => ReactElement;
  /** A pin's diameter, in points. The map moves apart the pins that would overlap at its zoom. */
  pinSize: number;
  /** The selected pin is drawn above the others and brought into view. */
  selectedPinId?: string | null;
  onPinPress?: (pinId: string) => void;
  /** False makes a static map that ignores touches, for a card. */
  isInteractive: boolean;
  /** The edges that other views cover, in points. Pins and legal notices stay clear of them. */
  padding?: Insets;
  style?: StyleProp<ViewStyle>;
}
