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

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;
