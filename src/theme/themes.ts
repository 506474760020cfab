export interface ThemeColors {
  background: string;
  surface: string;
  fill: string;
  border: string;
  /** Stays visible on `surface` and `fill`. */
  strongBorder: string;
  text: string;
  secondaryText: string;
  primary: string;
  primaryContainer: string;
  onPrimary: string;
  selectedSegment: string;
  onSelectedSegment: string;
  success: string;
  successContainer: string;
  warning: string;
  warningContainer: string;
  error: string;
  errorContainer: string;
  end: string;
  endContainer: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F4F5F8',
    surface: '#FFFFFF',
    fill: '#E9EBF0',
    border: '#E1E4EA',
    strongBorder: '#D6DAE2',
    text: '#14161C',
    secondaryText: '#5F6675',
    primary: '#1560E0',
    primaryContainer: '#E6EFFE',
    onPrimary: '#FFFFFF',
    selectedSegment: '#FFFFFF',
    onSelectedSegment: '#14161C',
    success: '#12793F',
    successContainer: '#E1F5E8',
    warning: '#8A5200',
    warningContainer: '#FDF0D5',
    error: '#C22B2B',
    errorContainer: '#FDE8E6',
    end: '#6B35C7',
    endContainer: '#EFE7FD',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0E1015',
    surface: '#1A1D25',
    fill: '#262A35',
    border: '#2B303C',
    strongBorder: '#424959',
    text: '#F3F5F9',
    secondaryText: '#A0A7B6',
    primary: '#6EA8FF',
    primaryContainer: '#172A4A',
    onPrimary: '#0A1730',
    selectedSegment: '#3B4150',
    onSelectedSegment: '#F3F5F9',
    success: '#5BD68F',
    successContainer: '#12301F',
    warning: '#F5C062',
    warningContainer: '#38290C',
    error: '#FF8A7A',
    errorContainer: '#3B1715',
    end: '#C9A8FF',
    endContainer: '#2A1B47',
  },
};
