import type {Dimension} from '@/models/dimension';

import {darkTheme, lightTheme, type Theme} from './themes';

export type GuideThemeName = Dimension | 'arrived' | 'lowPower';

export interface GuideTheme extends Theme {
  arrowColor: string;
}

function createGuideTheme(
  background: string,
  arrowColor: string,
  secondaryText = '#FFFFFFC2',
): GuideTheme {
  return {
    isDark: true,
    arrowColor,
    colors: {
      ...darkTheme.colors,
      background,
      surface: '#FFFFFF14',
      fill: '#FFFFFF17',
      border: '#FFFFFF29',
      text: '#FFFFFF',
      secondaryText,
      primary: '#FFFFFF',
      primaryContainer: '#FFFFFF1F',
      onPrimary: lightTheme.colors.text,
      selectedSegment: '#FFFFFF',
      onSelectedSegment: lightTheme.colors.text,
    },
  };
}

/** The guide takes the color of the player's dimension in both system themes. */
export const GUIDE_THEMES: Record<GuideThemeName, GuideTheme> = {
  overworld: createGuideTheme('#0B2B22', '#5BE39B'),
  nether: createGuideTheme('#36100F', '#FFB088'),
  end: createGuideTheme('#1D1433', '#E9E3A8'),
  arrived: createGuideTheme('#12793F', '#FFFFFF', '#FFFFFF'),
  lowPower: createGuideTheme('#000000', '#C9CED8'),
};
