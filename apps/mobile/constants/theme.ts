export const colors = {
  navy: '#0a3d7a',
  deepNavy: '#061528',
  navyTint: '#e9eff7',
  gold: '#e6b800',
  teal: '#2ba894',
  canvas: '#f4f6fa',
  card: '#ffffff',
  border: '#e8ecf2',
  controlBorder: '#7f8ca0',
  text: '#0f172a',
  textMuted: '#526077',
  onDark: '#ffffff',
  onDarkMuted: '#c9d6e8',
  onDarkSurface: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(6, 21, 40, 0.6)',
  headerLine: ['#6eb3f2', '#3d7ab8', '#1a4a7a'],
} as const;

/** Each pair has a contrast of at least 4.5:1, and each text colour has it on white too. */
export const tones = {
  neutral: { background: '#eef1f6', text: '#414d61' },
  info: { background: '#e3edfa', text: colors.navy },
  success: { background: '#dcf5ef', text: '#0d6456' },
  warning: { background: '#fef3c7', text: '#7a4a00' },
  danger: { background: '#fde7e7', text: '#b01e1e' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 16, gutter: 20, lg: 24, xl: 32 } as const;
export type Space = keyof typeof spacing;

export const radii = { control: 14, card: 18, hero: 22, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  wideBreakpoint: 768,
  readableWidth: 720,
  desktopWidth: 1280,
} as const;

export const shadows = {
  card: '0 2px 12px rgba(10, 61, 122, 0.07)',
  raised: '0 8px 20px rgba(6, 21, 40, 0.18)',
} as const;

export const opacities = { pressed: 0.72, disabled: 0.45 } as const;
