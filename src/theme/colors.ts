export const colors = {
  primary: '#C94300',
  primaryText: '#C23F00',
  primaryTint: '#FFF1E8',
  background: '#F8F9FA',
  card: '#FFFFFF',
  border: '#E1E4E8',
  divider: '#EEF0F2',
  skeleton: '#E9ECEF',
  text: '#1E2329',
  textSecondary: '#5E6770',
  textMuted: '#6B747D',
  textInverse: '#FFFFFF',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  success: '#0B6B3A',
  successTint: '#E3F6EA',
  warning: '#8A4B00',
  warningTint: '#FEF3C7',
  info: '#1D4FB8',
  infoTint: '#E8F0FE',
  black: '#000000',
  /** Behind white content on a photo. */
  scrim: 'rgba(20, 22, 26, 0.68)',
  gradientStart: '#CF4500',
  gradientEnd: '#D61F6F',
} as const;

export type ColorName = keyof typeof colors;

/** Backgrounds for illustrations. */
export const tints = {
  peach: '#FFE8D9',
  yellow: '#FFEDC7',
  green: '#DFF3E4',
  coral: '#FFE1D9',
  pink: '#FFE3EE',
  blue: '#E5EEFF',
  violet: '#F0EBFD',
} as const;

export type TintName = keyof typeof tints;

export const labelStyles = {
  verified: {
    icon: 'checkmark-circle',
    color: colors.success,
    backgroundColor: colors.successTint,
  },
  spotted: {
    icon: 'eye',
    color: colors.info,
    backgroundColor: colors.infoTint,
  },
  from_restaurant: {
    icon: 'storefront',
    color: '#5B3BB5',
    backgroundColor: tints.violet,
  },
  needs_check: {
    icon: 'time',
    color: colors.warning,
    backgroundColor: colors.warningTint,
  },
  said_in_thread: {
    icon: 'chatbubbles',
    color: '#4A535C',
    backgroundColor: colors.divider,
  },
} as const;

export type PriceLabel = keyof typeof labelStyles;
