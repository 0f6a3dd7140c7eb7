export const color = {
  page: '#101214',
  card: '#181B1F',
  raised: '#22262B',
  selected: '#2A2F35',
  activeTab: '#616A75',
  scrim: '#000000AD',
  text: '#FAFAFB',
  secondary: '#D9DDE3',
  quiet: '#B5BDC8',
  disabled: '#8C949F',
  rule: '#343A41',
  control: '#737D89',
  selectedBorder: '#C8CED6',
  primary: '#89CEFF',
  selection: '#89CEFF55',
  mint: '#58D9BC',
  mintFill: '#123D36',
  danger: '#FF879F',
  dangerFill: '#421F2A',
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { xs: 8, sm: 12, control: 18, card: 26, sheet: 30 } as const;
export const size = { touch: 48, button: 56, content: 600 } as const;
export const SLIDE_MS = 220;
