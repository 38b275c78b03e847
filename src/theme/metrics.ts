export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { tail: 6, chip: 8, control: 12, card: 16, bubble: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  field: 52,
  row: 56,
  mainAction: 56,
  header: 56,
  maxContentWidth: 700,
  border: 1,
  focusBorder: 2,
  dot: 8,
  icon: { xs: 14, sm: 16, md: 20, lg: 24, xl: 40 },
  avatar: { sm: 28, md: 44, lg: 64 },
} as const;

export const opacities = { pressed: 0.7, disabled: 0.5 } as const;

export const motion = { fastMs: 200, standardMs: 250, slowMs: 300 } as const;
