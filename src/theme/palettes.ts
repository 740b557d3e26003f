const LIGHT_COLORS = {
  background: '#EEF2FF',
  card: '#FFFFFF',
  inset: '#F0F4FF',
  track: '#DDE3F5',
  chartBar: '#C7D2FE',
  text: '#1E1B4B',
  mutedText: '#55617A',
  /** Outlines, chevrons and the off state of a switch. Not for text. */
  outline: '#8A94B8',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryText: '#4338CA',
  primaryTint: '#E0E7FF',
  header: '#4F46E5',
  headerTint: '#6159EA',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#E0E7FF',
  /** The dark surface behind flashed numbers and the sample problem. */
  inverse: '#1E1B4B',
  inverseTint: '#3B3868',
  onInverse: '#FFFFFF',
  onInverseMuted: '#B4BEFC',
  success: '#16A34A',
  successText: '#166534',
  successTint: '#DCFCE7',
  errorText: '#B91C1C',
  errorTint: '#FEF2F2',
  errorOutline: '#FCC9C9',
  warning: '#F59E0B',
  timerText: '#6B3F00',
  timerTint: '#F5C97A',
  rewardText: '#92400E',
  rewardTint: '#FEF3C7',
  highlight: '#FFD23F',
  scrim: 'rgba(20, 18, 55, 0.55)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export type Accent =
  | 'indigo'
  | 'green'
  | 'amber'
  | 'red'
  | 'violet'
  | 'cyan'
  | 'pink';

export type Palette = {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  /** `foreground` is legible on `tint`. */
  accents: Record<Accent, { foreground: string; tint: string }>;
  shadows: Record<'card' | 'raised' | 'abacus', string>;
};

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  colors: LIGHT_COLORS,
  accents: {
    indigo: { foreground: '#4338CA', tint: '#E0E7FF' },
    green: { foreground: '#166534', tint: '#DCFCE7' },
    amber: { foreground: '#A34A08', tint: '#FEF3C7' },
    red: { foreground: '#B91C1C', tint: '#FEE2E2' },
    violet: { foreground: '#6D28D9', tint: '#EDE9FE' },
    cyan: { foreground: '#0E7490', tint: '#CFFAFE' },
    pink: { foreground: '#BE185D', tint: '#FCE7F3' },
  },
  shadows: {
    card: '0px 4px 12px rgba(79, 70, 229, 0.08)',
    raised: '0px 6px 14px rgba(79, 70, 229, 0.28)',
    abacus: '0px 6px 14px rgba(30, 27, 75, 0.22)',
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  colors: {
    background: '#0E1120',
    card: '#1C2139',
    inset: '#252B48',
    track: '#323A5E',
    chartBar: '#3C4380',
    text: '#EEF1FF',
    mutedText: '#A9B2D0',
    outline: '#727CA6',
    primary: '#5B54EC',
    onPrimary: '#FFFFFF',
    primaryText: '#B4BEFC',
    primaryTint: '#2B2F5E',
    header: '#2C2878',
    headerTint: '#433EA0',
    onHeader: '#FFFFFF',
    onHeaderMuted: '#D3D9FF',
    inverse: '#060814',
    inverseTint: '#252B48',
    onInverse: '#FFFFFF',
    onInverseMuted: '#B4BEFC',
    success: '#22B35A',
    successText: '#86EFAC',
    successTint: '#143527',
    errorText: '#FCA5A5',
    errorTint: '#381B26',
    errorOutline: '#6E2C39',
    warning: '#F5A623',
    timerText: '#FCD98D',
    timerTint: '#4A3410',
    rewardText: '#FCD98D',
    rewardTint: '#3A2D14',
    highlight: '#FFD23F',
    scrim: 'rgba(2, 3, 10, 0.7)',
  },
  accents: {
    indigo: { foreground: '#B4BEFC', tint: '#2B2F5E' },
    green: { foreground: '#86EFAC', tint: '#173B2B' },
    amber: { foreground: '#FCD34D', tint: '#403116' },
    red: { foreground: '#FCA5A5', tint: '#47212B' },
    violet: { foreground: '#C9B8FD', tint: '#352A63' },
    cyan: { foreground: '#7DE3F4', tint: '#153A48' },
    pink: { foreground: '#F9A8D4', tint: '#47213D' },
  },
  shadows: {
    card: '0px 4px 12px rgba(0, 0, 0, 0.25)',
    raised: '0px 6px 14px rgba(0, 0, 0, 0.4)',
    abacus: '0px 0px 0px 1px rgba(255, 255, 255, 0.14)',
  },
};

/** The bead colors of the Candy theme, also used for confetti. */
export const CANDY_COLORS = [
  '#FF6B6B',
  '#FF9F45',
  '#FFD23F',
  '#4ECDC4',
  '#5DC8F0',
  '#A78BFA',
] as const;

export const MEDAL_COLORS: Record<Accent, string> = {
  indigo: '#4F46E5',
  green: '#16A34A',
  amber: '#E88A06',
  red: '#DC2626',
  violet: '#7C3AED',
  cyan: '#0891D1',
  pink: '#DB2777',
};
