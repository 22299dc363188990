import type { TextStyle } from 'react-native';

// Each name is both the file name, which Android looks up, and the PostScript name, which iOS
// looks up. Setting `fontWeight` as well would make Android fall back to the system font.
export const fontFamilies = {
  heading: 'Manrope-Bold',
  display: 'Manrope-ExtraBold',
  body: 'PlusJakartaSans-Regular',
  label: 'PlusJakartaSans-SemiBold',
  arabic: 'AmiriQuran-Regular',
} as const;

const { heading, display, body, label } = fontFamilies;

export const typography = {
  counter: { fontFamily: display, fontVariant: ['tabular-nums'] },
  display: { fontFamily: display, fontSize: 40, lineHeight: 50, letterSpacing: -1 },
  pageTitle: { fontFamily: display, fontSize: 30, lineHeight: 40, letterSpacing: -0.7 },
  sheetTitle: { fontFamily: display, fontSize: 24, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: heading, fontSize: 17, lineHeight: 24 },
  number: { fontFamily: display, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  body: { fontFamily: body, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: label, fontSize: 15, lineHeight: 22 },
  smallLabel: { fontFamily: label, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: label, fontSize: 12, lineHeight: 17 },
  eyebrow: {
    fontFamily: label,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper limit of the system font scale for text of each size class. */
export const fontScaleLimits = { text: 2, title: 1.3, grid: 1.3 } as const;

export const ARABIC_SIZE_RANGE = { minimum: 20, maximum: 40, step: 2 } as const;

/** A smaller ratio clips the pause marks. */
export const ARABIC_LINE_HEIGHT_RATIO = 2.45;
