export type ColorScheme = 'light' | 'dark';
export type Severity = 'critical' | 'warning' | 'info';
export type StatusTone = Severity | 'ok' | 'neutral';

export type TextTone =
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'accent'
  | StatusTone
  | 'onAccent'
  | 'onInverse'
  | 'onCritical'
  | 'onWarning'
  | 'onInfo'
  | 'onMedia';

export interface Colors {
  background: string;
  surface: string;
  raised: string;
  border: string;
  accent: string;
  inverse: string;
  /** Solid fill of the critical count badge; pair it with the `onCritical` text tone. */
  criticalFill: string;
  /** Behind a checkbox's mark, which is always white and lacks contrast on `accent`. */
  checkboxFill: string;
  /** Translucent layer behind sheets and the drawer, and over thumbnails. */
  scrim: string;
  /** Background of the full-screen media viewer; pair it with the `onMedia` text tone. */
  mediaBackground: string;
  shadow: string;
  transparent: string;
  text: Record<TextTone, string>;
  /** Low-contrast fill behind the text tone of the same name. */
  tint: Record<StatusTone, string>;
}

export const brandColors = { orange: '#EFA04E', ink: '#141414' } as const;

const WHITE = '#FFFFFF';

const sharedFills = {
  accent: brandColors.orange,
  criticalFill: '#C62A22',
  scrim: 'rgba(0, 0, 0, 0.55)',
  mediaBackground: '#000000',
  shadow: 'rgba(0, 0, 0, 0.18)',
  transparent: 'transparent',
};

const sharedTextColors = {
  onAccent: brandColors.ink,
  onCritical: WHITE,
  onWarning: brandColors.ink,
  onInfo: WHITE,
  onMedia: WHITE,
};

export const darkColors: Colors = {
  ...sharedFills,
  background: '#242424',
  surface: '#2C2C2C',
  raised: '#363636',
  border: '#3A3A3A',
  inverse: '#F5F5F0',
  checkboxFill: '#C4751F',
  text: {
    ...sharedTextColors,
    primary: '#EDEDE9',
    secondary: '#B8B8B8',
    tertiary: '#A2A2A2',
    accent: brandColors.orange,
    onInverse: brandColors.ink,
    critical: '#FF8A80',
    warning: '#F2D04B',
    info: '#8FBCEB',
    ok: '#A9B894',
    neutral: '#B8B8B8',
  },
  tint: { critical: '#422A28', warning: '#3D3822', info: '#283340', ok: '#30352A', neutral: '#363636' },
};

export const lightColors: Colors = {
  ...sharedFills,
  background: WHITE,
  surface: '#F6F6F2',
  raised: '#ECECE7',
  border: '#E3E3DE',
  inverse: brandColors.ink,
  checkboxFill: '#9A5410',
  text: {
    ...sharedTextColors,
    primary: brandColors.ink,
    secondary: '#555555',
    tertiary: '#676767',
    accent: '#9A5410',
    onInverse: '#F5F5F0',
    critical: '#B9211B',
    warning: '#7A5E00',
    info: '#1F5FA8',
    ok: '#52633D',
    neutral: '#555555',
  },
  tint: { critical: '#FCEAE8', warning: '#FCF4D2', info: '#E6F0FA', ok: '#EBF0E3', neutral: '#ECECE7' },
};

interface SeverityGradient {
  colors: readonly [string, string];
  textTone: TextTone;
}

/** The same in both color schemes. */
export const severityGradients: Record<Severity, SeverityGradient> = {
  critical: { colors: ['#C62A22', '#8E1A15'], textTone: 'onCritical' },
  warning: { colors: ['#F2D04B', '#DDB01F'], textTone: 'onWarning' },
  info: { colors: ['#2F6DB5', '#1F4E86'], textTone: 'onInfo' },
};
