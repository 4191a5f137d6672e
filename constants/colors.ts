export type TintName = 'green' | 'blue' | 'purple' | 'amber' | 'pink';

export interface Tint {
  background: string;
  text: string;
  /** The color of a chart's bar or line. */
  fill: string;
}

export interface Theme {
  isDark: boolean;
  header: string;
  onHeader: string;
  onHeaderMuted: string;
  /** The fill of a control that lies on the header. */
  headerControl: string;
  background: string;
  surface: string;
  surfaceMuted: string;
  sheet: string;
  scrim: string;
  border: string;
  text: string;
  textMuted: string;
  primary: string;
  onPrimary: string;
  /** The fill of a selected chip and of the snackbar. */
  inverse: string;
  onInverse: string;
  sos: string;
  onSos: string;
  tints: Record<TintName, Tint>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  header: '#24384D',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C3CFDB',
  headerControl: '#FFFFFF1F',
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEEF2',
  sheet: '#F4F5F7',
  scrim: '#0A121B99',
  border: '#E2E6EB',
  text: '#17232F',
  textMuted: '#55626F',
  primary: '#1E7560',
  onPrimary: '#FFFFFF',
  inverse: '#24384D',
  onInverse: '#FFFFFF',
  sos: '#FFC48C',
  onSos: '#152434',
  tints: {
    green: { background: '#E1F2EC', text: '#1A6A56', fill: '#3E9C84' },
    blue: { background: '#E3EEFA', text: '#2A62A3', fill: '#7FAEE0' },
    purple: { background: '#EDE8F8', text: '#6349A8', fill: '#7B63BF' },
    amber: { background: '#FCEEDB', text: '#875010', fill: '#F0A35E' },
    pink: { background: '#FAE6E6', text: '#A3434F', fill: '#E58A93' },
  },
};

export const DARK_THEME: Theme = {
  ...LIGHT_THEME,
  isDark: true,
  header: '#1D3044',
  background: '#0E1823',
  surface: '#182635',
  surfaceMuted: '#223345',
  sheet: '#121E2B',
  scrim: '#03070CB3',
  border: '#26384A',
  text: '#EEF3F7',
  textMuted: '#A9B8C7',
  primary: '#8FDCC4',
  onPrimary: '#10202E',
  inverse: '#DCE6EE',
  onInverse: '#10202E',
  tints: {
    green: { background: '#1B403C', text: '#8FDCC4', fill: '#6CC5AA' },
    blue: { background: '#203A58', text: '#A4C8F2', fill: '#5585BA' },
    purple: { background: '#332F58', text: '#C8BAF4', fill: '#A492E0' },
    amber: { background: '#463726', text: '#FFCF9E', fill: '#F0A35E' },
    pink: { background: '#492E3A', text: '#F4B3BA', fill: '#E58A93' },
  },
};

export const SKY_GRADIENT = ['#152434', '#35567A'] as const;
export const EXERCISE_GRADIENT = ['#12202F', '#24405A'] as const;

export const EXERCISE_THEME: Theme = {
  ...DARK_THEME,
  background: EXERCISE_GRADIENT[1],
  surface: '#FFFFFF14',
  surfaceMuted: '#FFFFFF17',
  sheet: '#182A3C',
  border: '#FFFFFF1F',
  textMuted: '#BCCAD8',
};

/** Has a contrast of 3:1 against the light and the dark surface. */
export const SWITCH_OFF_COLOR = '#74828F';
