export const lightColors = {
  /** A fill under `textInverse`. Text, icons and outlines use `primaryText`. */
  primary: '#C94300',
  primaryText: '#C23F00',
  primaryTint: '#FFF1E8',
  background: '#F8F9FA',
  card: '#FFFFFF',
  /** A fill under `textInverse` that stands out from `card`, such as a toast's. */
  neutralFill: '#1E2329',
  border: '#E1E4E8',
  divider: '#EEF0F2',
  skeleton: '#E9ECEF',
  text: '#1E2329',
  textSecondary: '#5E6770',
  textMuted: '#6B747D',
  /** On a fill, the gradient or a photo. */
  textInverse: '#FFFFFF',
  danger: '#C62828',
  /** A fill under `textInverse`. */
  dangerFill: '#C62828',
  dangerTint: '#FDECEC',
  success: '#0B6B3A',
  successTint: '#E3F6EA',
  warning: '#8A4B00',
  warningTint: '#FEF3C7',
  info: '#1D4FB8',
  infoTint: '#E8F0FE',
  violet: '#5B3BB5',
  violetTint: '#F0EBFD',
  neutral: '#4A535C',
  neutralTint: '#EEF0F2',
  black: '#000000',
  white: '#FFFFFF',
  /** Behind white content on a photo. */
  scrim: 'rgba(20, 22, 26, 0.68)',
  gradientStart: '#CF4500',
  gradientEnd: '#D61F6F',
  /** A recessed area on the gradient, such as a segmented control's track. */
  gradientTrack: 'rgba(0, 0, 0, 0.18)',
  /** Behind an illustration on the gradient. */
  gradientTint: '#FFE8D9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primaryText: '#FF9A62',
  primaryTint: '#3A2417',
  background: '#121417',
  card: '#1E2227',
  neutralFill: '#3D444D',
  border: '#363C44',
  divider: '#2A2F36',
  skeleton: '#2A2F36',
  text: '#F2F4F6',
  textSecondary: '#A9B1BA',
  textMuted: '#98A1AB',
  danger: '#FF8A80',
  dangerTint: '#43201E',
  success: '#7FDCA6',
  successTint: '#14352A',
  warning: '#F7C96B',
  warningTint: '#3D2F10',
  info: '#9DBDFF',
  infoTint: '#1B2C4F',
  violet: '#C3B1FF',
  violetTint: '#2E2650',
  neutral: '#C5CBD2',
  neutralTint: '#2A2F36',
  gradientStart: '#9E3500',
  gradientEnd: '#A31755',
  gradientTint: 'rgba(255, 255, 255, 0.18)',
};

/** Backgrounds for illustrations. */
export const lightTints = {
  peach: '#FFE8D9',
  yellow: '#FFEDC7',
  green: '#DFF3E4',
  coral: '#FFE1D9',
  pink: '#FFE3EE',
  blue: '#E5EEFF',
  violet: '#F0EBFD',
};

export type Tints = typeof lightTints;
export type TintName = keyof Tints;

export const darkTints: Tints = {
  peach: '#442C1D',
  yellow: '#40351C',
  green: '#1F3A29',
  coral: '#46271F',
  pink: '#432432',
  blue: '#20304D',
  violet: '#2E2650',
};

/** A foreground and its background, as `Tag` takes them. */
export interface ColorPair {
  color: ColorName;
  backgroundColor: ColorName;
}

export const labelStyles = {
  verified: {
    icon: 'checkmark-circle',
    color: 'success',
    backgroundColor: 'successTint',
  },
  spotted: { icon: 'eye', color: 'info', backgroundColor: 'infoTint' },
  from_restaurant: {
    icon: 'storefront',
    color: 'violet',
    backgroundColor: 'violetTint',
  },
  needs_check: {
    icon: 'time',
    color: 'warning',
    backgroundColor: 'warningTint',
  },
  said_in_thread: {
    icon: 'chatbubbles',
    color: 'neutral',
    backgroundColor: 'neutralTint',
  },
} as const satisfies Record<string, ColorPair & { icon: string }>;

export type PriceLabel = keyof typeof labelStyles;
