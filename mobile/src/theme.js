// The design tokens, and the same values as react-native-paper's theme. LOOK.md explains them.
// DefaultTheme is Material 3's light one. Its other name is unknown to Paper's Babel plugin, and ships all of Paper.
import { configureFonts, DefaultTheme } from 'react-native-paper';

export const colors = {
  navy: '#17365F',
  navySoft: '#E6ECF5',
  onNavy: '#FFFFFF',
  onNavyQuiet: '#C9D6E8',
  gold: '#E3A92B',
  page: '#F3F5F9',
  card: '#FFFFFF',
  border: '#DFE5EE',
  outline: '#B4C0D3',
  text: '#121B2B',
  quiet: '#566377',
  good: '#166B3A',
  goodSoft: '#E4F4EA',
  waiting: '#7A5200',
  waitingSoft: '#FDF2D6',
  bad: '#B3261E',
  badSoft: '#FCE9E7',
  ripple: 'rgba(18, 27, 43, 0.12)',
  scrim: 'rgba(18, 27, 43, 0.55)',
};

// A tone is an ink on its ground. Each pair keeps a contrast above 4.5.
export const tones = {
  good: { ink: colors.good, ground: colors.goodSoft },
  waiting: { ink: colors.waiting, ground: colors.waitingSoft },
  bad: { ink: colors.bad, ground: colors.badSoft },
  navy: { ink: colors.navy, ground: colors.navySoft },
  quiet: { ink: colors.quiet, ground: colors.page },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const corners = { control: 10, card: 12, round: 999 };
export const sizes = { target: 48, column: 720 };

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

export const typeScale = {
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};

export const paperTheme = {
  ...DefaultTheme,
  roundness: corners.control,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.navy,
    onPrimary: colors.onNavy,
    primaryContainer: colors.navySoft,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.border,
    onSurface: colors.text,
    onSurfaceVariant: colors.quiet,
    outline: colors.outline,
    error: colors.bad,
  },
};
