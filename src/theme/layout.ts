export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
} as const;

export const radii = {
  image: 12,
  control: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const shadows = {
  card: { boxShadow: '0 1px 6px rgba(30, 35, 41, 0.10)' },
  raised: { boxShadow: '0 4px 14px rgba(30, 35, 41, 0.20)' },
  primary: { boxShadow: '0 6px 16px rgba(207, 69, 0, 0.40)' },
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;
