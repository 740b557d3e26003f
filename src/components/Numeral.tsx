import { LINE_HEIGHT_RATIO } from '../theme/typography';
import { Text, type TextProps } from './Text';

/** Advance widths in Nunito Black, in em. Digits and operators are tabular. */
export const TABULAR_WIDTH_EM = 0.61;
const SEPARATOR_WIDTH_EM = 0.3;

/** Returns the largest font size, up to `maxSize`, at which `text` fits `width`. */
export function fitFontSize(
  text: string,
  width: number,
  maxSize: number,
): number {
  const separatorCount = text.replace(/[^ ,.]/g, '').length;
  const widthInEm =
    separatorCount * SEPARATOR_WIDTH_EM +
    (text.length - separatorCount) * TABULAR_WIDTH_EM;
  return Math.min(maxSize, Math.floor(width / widthInEm));
}

type NumeralProps = Omit<TextProps, 'preset'> & { size: number };

/**
 * One line of digits and operators at an exact `size`. It ignores the system's
 * text scale, because its callers already fit it to the available space.
 */
export function Numeral({ size, style, ...textProps }: NumeralProps) {
  const lineHeight = Math.ceil(size * LINE_HEIGHT_RATIO);
  return (
    <Text
      preset="heading"
      isCentered
      numberOfLines={1}
      style={[{ fontSize: size, lineHeight }, style]}
      {...textProps}
    />
  );
}
