import { Text as NativeText, StyleSheet } from 'react-native';
import { FONTS } from '../theme/typography';
import { Text, type TextProps } from './Text';

const EMPHASIS_MARKER = '**';

export function stripEmphasis(text: string): string {
  return text.split(EMPHASIS_MARKER).join('');
}

type RichTextProps = Omit<TextProps, 'children'> & { children: string };

/** Renders the spans of `children` that are enclosed in `**` in bold. */
export function RichText({ children, ...textProps }: RichTextProps) {
  return (
    <Text {...textProps}>
      {children.split(EMPHASIS_MARKER).map((span, spanIndex) =>
        spanIndex % 2 === 0 ? (
          span
        ) : (
          <NativeText key={spanIndex} style={styles.emphasis}>
            {span}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  emphasis: { fontFamily: FONTS.black },
});
