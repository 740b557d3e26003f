/**
 * Each weight is a separate font file, addressed by its PostScript name.
 * Never add `fontWeight`: Android then falls back to the system font.
 */
export const FONTS = {
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

/** The smallest line height, in em, at which iOS does not clip Nunito. */
export const LINE_HEIGHT_RATIO = 1.3;

type TextPresetSpec = {
  fontFamily: string;
  fontSize: number;
  /** The limit on the system's text scale. Large presets need less. */
  maxScale: number;
};

export const TEXT_PRESETS = {
  label: { fontFamily: FONTS.extraBold, fontSize: 12, maxScale: 2 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, maxScale: 2 },
  captionStrong: { fontFamily: FONTS.extraBold, fontSize: 13, maxScale: 2 },
  bodySmall: { fontFamily: FONTS.semiBold, fontSize: 14, maxScale: 2 },
  body: { fontFamily: FONTS.semiBold, fontSize: 16, maxScale: 2 },
  bodyLarge: { fontFamily: FONTS.semiBold, fontSize: 18, maxScale: 2 },
  bodyExtraLarge: { fontFamily: FONTS.semiBold, fontSize: 22, maxScale: 2 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, maxScale: 2 },
  button: { fontFamily: FONTS.extraBold, fontSize: 17, maxScale: 2 },
  title: { fontFamily: FONTS.extraBold, fontSize: 18, maxScale: 2 },
  titleLarge: { fontFamily: FONTS.black, fontSize: 22, maxScale: 1.6 },
  heading: { fontFamily: FONTS.black, fontSize: 28, maxScale: 1.3 },
} satisfies Record<string, TextPresetSpec>;

export type TextPreset = keyof typeof TEXT_PRESETS;

/** `scale` is the layout's factor, and `fontScale` the system's text scale. */
export function getFontSize(
  preset: TextPreset,
  { scale, fontScale }: { scale: number; fontScale: number },
): number {
  const { fontSize, maxScale } = TEXT_PRESETS[preset];
  return fontSize * scale * Math.min(fontScale, maxScale);
}
