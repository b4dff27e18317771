import type { TextStyle } from 'react-native';

/** Colours that are the same in both themes, for content drawn over artwork or video. */
const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  transparent: '#0B112000',
  textOnBrand: '#FFFFFF',
  textOnWhite: '#0F172A',
  brandDeep: '#831843',
  destructiveFill: '#B91C1C',
  scrimLight: '#0B112047',
  scrimStrong: '#0B1120CC',
  miniPlayerBackground: '#0F172A',
  miniPlayerProgress: '#F472B6',
};

const lightColors = {
  ...fixedColors,
  sheetScrim: '#0B11208F',
  screenBackground: '#FFFFFF',
  cardBackground: '#FFFFFF',
  panelBackground: '#F8FAFC',
  controlBackground: '#F1F5F9',
  controlSelected: '#FFFFFF',
  divider: '#E2E8F0',
  outline: '#8190A5',
  textStrong: '#0F172A',
  textDefault: '#334155',
  textSubtle: '#5B6B82',
  brandFill: '#BE185D',
  brandText: '#BE185D',
  brandTint: '#FDF0F6',
  hydrationFill: '#0284C7',
  hydrationText: '#0369A1',
  hydrationTint: '#E0F2FE',
  statusSuccessText: '#15753A',
  statusSuccessTint: '#E3F8EA',
  statusWarningText: '#92400E',
  statusWarningTint: '#FEF3C7',
  statusErrorText: '#B91C1C',
  statusErrorTint: '#FEF0F0',
};

const darkColors: typeof lightColors = {
  ...fixedColors,
  sheetScrim: '#000000A6',
  screenBackground: '#0B1120',
  cardBackground: '#151D2F',
  panelBackground: '#151D2F',
  controlBackground: '#1E293B',
  controlSelected: '#3A475E',
  divider: '#273349',
  outline: '#6B7A91',
  textStrong: '#F8FAFC',
  textDefault: '#CBD5E1',
  textSubtle: '#94A3B8',
  brandFill: '#D11F6A',
  brandText: '#F9A0C8',
  brandTint: '#34162D',
  hydrationFill: '#38BDF8',
  hydrationText: '#7DD3FC',
  hydrationTint: '#12304A',
  statusSuccessText: '#6EE7A0',
  statusSuccessTint: '#12322A',
  statusWarningText: '#FCD34D',
  statusWarningTint: '#372B12',
  statusErrorText: '#FCA5A5',
  statusErrorTint: '#3A1A20',
};

/** `dot` is never used for text. `completed` sits under white text, and `text` on `tint`. */
const lightDisciplines = {
  hiit: { dot: '#E5484D', completed: '#D6383E', text: '#C0262D', tint: '#FCE9EA' },
  yoga: { dot: '#0D9488', completed: '#0B8479', text: '#0E716A', tint: '#E2F2F1' },
  pilates: { dot: '#8B5CF6', completed: '#8553F4', text: '#7235E0', tint: '#F1EBFE' },
  barre: { dot: '#EC4899', completed: '#D62A80', text: '#B91C6E', tint: '#FDE9F3' },
  cycling: { dot: '#0284C7', completed: '#027AB9', text: '#0369A1', tint: '#E1F0F8' },
  strength: { dot: '#4F46E5', completed: '#4F46E5', text: '#4338CA', tint: '#EAE9FC' },
  functional: { dot: '#D97706', completed: '#B65E05', text: '#A04C08', tint: '#FAEFE1' },
  dance: { dot: '#C026D3', completed: '#C026D3', text: '#A21CAF', tint: '#F7E5FA' },
  stretching: { dot: '#65A30D', completed: '#50820B', text: '#44700D', tint: '#EDF4E2' },
};

const darkDisciplines: typeof lightDisciplines = {
  hiit: { dot: '#FF9A9D', completed: '#D6383E', text: '#FF9A9D', tint: '#432636' },
  yoga: { dot: '#4FD8C6', completed: '#0B8479', text: '#4FD8C6', tint: '#133743' },
  pilates: { dot: '#C0ABFD', completed: '#8553F4', text: '#C0ABFD', tint: '#2F2B5B' },
  barre: { dot: '#F9A0CE', completed: '#D62A80', text: '#F9A0CE', tint: '#442646' },
  cycling: { dot: '#6CCBFA', completed: '#027AB9', text: '#6CCBFA', tint: '#113450' },
  strength: { dot: '#6F7CF7', completed: '#4F46E5', text: '#A5B0FC', tint: '#222657' },
  functional: { dot: '#FBBF4D', completed: '#B65E05', text: '#FBBF4D', tint: '#403126' },
  dance: { dot: '#EDA0FA', completed: '#C026D3', text: '#EDA0FA', tint: '#3B1F53' },
  stretching: { dot: '#AEE053', completed: '#50820B', text: '#AEE053', tint: '#273A28' },
};

export const lightTheme = { isDark: false, colors: lightColors, disciplines: lightDisciplines };
export const darkTheme: Theme = { isDark: true, colors: darkColors, disciplines: darkDisciplines };

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

function defineTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight' | 'letterSpacing'>> {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: defineTextStyle('extraBold', 34, 40, -0.8),
  headline: defineTextStyle('bold', 28, 34, -0.6),
  title: defineTextStyle('bold', 22, 28, -0.4),
  sectionTitle: defineTextStyle('bold', 19, 24, -0.3),
  header: defineTextStyle('bold', 17, 22, -0.2),
  label: defineTextStyle('semiBold', 16, 21, -0.2),
  article: defineTextStyle('regular', 17, 27, -0.2),
  paragraph: defineTextStyle('regular', 15, 22, -0.1),
  labelMedium: defineTextStyle('semiBold', 14, 18, -0.1),
  bodySmall: defineTextStyle('regular', 13, 18, 0),
  bodySmallStrong: defineTextStyle('semiBold', 13, 18, 0),
  labelSmall: defineTextStyle('semiBold', 12, 16, 0),
  overline: { ...defineTextStyle('bold', 12, 16, 0.7), textTransform: 'uppercase' },
  tvCode: defineTextStyle('bold', 96, 112, 0),
  tvHeadline: defineTextStyle('extraBold', 80, 88, -2),
  tvSection: defineTextStyle('bold', 38, 46, -0.8),
  tvStep: defineTextStyle('regular', 34, 44, -0.4),
  tvLabel: defineTextStyle('semiBold', 28, 36, -0.3),
  tvBody: defineTextStyle('regular', 28, 40, -0.2),
  tvMetadata: defineTextStyle('regular', 24, 32, 0),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = {
  gapLine: 2,
  gapTight: 4,
  gapInline: 8,
  gapStack: 12,
  insetCard: 16,
  insetScreen: 20,
  gapSection: 24,
  insetTablet: 32,
  gapTv: 40,
  insetTv: 96,
};

export const radii = {
  checkbox: 8,
  thumbnail: 12,
  control: 14,
  button: 16,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  headerBar: 48,
  tabBar: 54,
  buttonLarge: 52,
  chip: 36,
  tag: 24,
  iconTile: 40,
  rowCover: 58,
  coverHeader: 288,
  miniPlayer: 64,
  dialogMaxWidth: 420,
  sheetMaxWidth: 560,
  contentMaxWidth: 680,
  secondaryColumnMinWidth: 340,
  narrowScreenMaxWidth: 359,
  wideScreenMinWidth: 740,
  tallScreenMinHeight: 800,
};

export const aspectRatios = { cover: 16 / 9, dish: 4 / 3 };

export const shadows = {
  control: '0 1px 3px #0B112024',
  floating: '0 8px 24px #0B11203D',
};
