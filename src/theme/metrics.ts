export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const radii = {sm: 8, md: 12, lg: 18, xl: 24, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  header: 52,
  primaryButton: 52,
  maxDialogWidth: 400,
  maxSheetWidth: 560,
  maxContentWidth: 720,
} as const;

export const opacities = {pressed: 0.65, disabled: 0.38} as const;

export const MOTION_DURATION_MS = 200;
