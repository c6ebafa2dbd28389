export const colors = {
  background: '#000000',
  header: '#050505',
  card: '#0E0E10',
  control: '#15161B',
  badge: '#202129',
  selectedControl: '#2A2C36',
  scrim: 'rgba(0, 0, 0, 0.72)',
  transparent: 'transparent',

  outline: 'rgba(255, 255, 255, 0.09)',
  controlOutline: 'rgba(255, 255, 255, 0.14)',
  accentOutline: 'rgba(255, 52, 52, 0.28)',

  accent: '#C91D24',
  accentText: '#FF3844',
  primaryBorder: '#FF4229',
  primaryLabel: '#FFF3D6',

  text: '#FFFFFF',
  muted: '#A6A8B0',
  highlight: '#F1D48D',
  success: '#4ADE80',
  warning: '#FFB454',
  error: '#FF6B6B',

  ice: '#F3F8FC',
  outOfPlayTint: 'rgba(92, 107, 122, 0.13)',
  twelveFoot: '#5B9BDB',
  fourFoot: '#EE9A9D',
  sheetLine: '#5C6B7A',
  markFill: 'rgba(255, 255, 255, 0.5)',
  protectedMark: '#15803D',
  ink: '#17181C',
  granite: '#8F97A1',
  red: '#D9232B',
  yellow: '#FFC914',
} as const;

export type ColorName = keyof typeof colors;

/** Team colors for thin lines on ice, where the stone's yellow is too pale. */
export const pathColors = {red: colors.red, yellow: '#B98700'} as const;

export const gradients = {
  primary: ['#7D0A0D', '#C91D24', '#7D0A0D'],
  featuredCard: ['#290B0E', '#130D10', '#0E0E10'],
  ice: ['#FBFDFF', '#E2EDF6'],
} as const;

export const shadows = {
  accent: '0 4px 16px rgba(255, 20, 20, 0.22)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.5)',
} as const;
