/** Design tokens. The web page's build reads them too, so this file imports nothing. */

const lightColors = {
  text: '#1C1C1E',
  textMuted: '#636368',
  textMutedOnGradient: '#3C3C43',
  primary: '#1C1C1E',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#C7C7CC',
  primaryTrack: '#48484C',
  background: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceTranslucent: '#FFFFFFE6',
  field: '#F2F2F7',
  border: '#E5E5EA',
  secondary: '#E5E5EA',
  track: '#C7C7CC',
  yes: '#166534',
  yesSurface: '#CDEFD8',
  yesBar: '#34A862',
  maybe: '#8A4B08',
  maybeSurface: '#FDE9B5',
  maybeBar: '#F2B134',
  no: '#A11D1D',
  noSurface: '#FCDADA',
  noBar: '#E8615A',
  voteBar: '#D4E5D8',
  star: '#F8C74F',
  backdrop: '#00000073',
  onCover: '#FFFFFF',
  onCoverSurface: '#FFFFFF33',
  coverScrim: '#00000099',
  coverScrimDark: '#000000D9',
  coverScrimClear: '#00000000',
  qrCode: '#1C1C1E',
  qrCodeSurface: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  text: '#F5F5F7',
  textMuted: '#A5A5AC',
  textMutedOnGradient: '#A5A5AC',
  primary: '#F5F5F7',
  onPrimary: '#1C1C1E',
  onPrimaryMuted: '#545459',
  primaryTrack: '#C9C9CF',
  background: '#111213',
  surface: '#1F2022',
  surfaceRaised: '#2C2D30',
  surfaceTranslucent: '#2C2D30EB',
  field: '#2C2D30',
  border: '#3A3B3F',
  secondary: '#3A3B3F',
  track: '#636368',
  yes: '#8FE3AC',
  yesSurface: '#173B27',
  maybe: '#F8CF74',
  maybeSurface: '#46340F',
  no: '#FFA6A0',
  noSurface: '#4A1F1F',
  voteBar: '#274634',
  star: '#8A5A00',
  backdrop: '#000000A6',
};

export interface Gradient {
  colors: readonly [string, string, ...string[]];
  locations: readonly [number, number, ...number[]];
}

export type GradientName = 'home' | 'ticket';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  gradients: Record<GradientName, Gradient>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  gradients: {
    home: { colors: ['#E4E8E3', '#B8D4BE', '#FFFFFF'], locations: [0, 0.5, 1] },
    ticket: { colors: ['#7463A6', '#C9A0B8', '#F5E6E8', '#FFFFFF'], locations: [0, 0.4, 0.72, 1] },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  gradients: {
    home: { colors: ['#111213', '#1C3427', '#111213'], locations: [0, 0.5, 1] },
    ticket: { colors: ['#3F3466', '#4A3243', '#221B20', '#111213'], locations: [0, 0.4, 0.72, 1] },
  },
};

export const avatarColors = ['#F9C9B6', '#BFE3C9', '#CFC6F2', '#FBE29F', '#B9DDF2', '#F6C3DB'];
export const avatarTextColor = lightColors.text;

export const fonts = {
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 29, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  detail: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  tiny: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 13 },
};

export const radii = { card: 24, field: 16, cell: 10, full: 999 };

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, gutter: 20, section: 24 };

export const sizes = { control: 52, compact: 44, row: 54, header: 64, tabBar: 68 };

export const shadows = {
  card: '0 4px 12px rgba(0, 0, 0, 0.08)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.18)',
};
