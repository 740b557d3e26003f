import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../hooks/useSetting';
import { SPACING } from '../../theme/tokens';
import { LINE_HEIGHT_RATIO } from '../../theme/typography';
import { getCardPadding } from '../Card';
import { Screen } from '../Screen';
import { Abacus, type AbacusOptions, useIsValueShown } from './Abacus';
import { computeAbacusFrames } from './abacusFrames';
import { AbacusValue } from './AbacusValue';

function useAbacusFrames() {
  return computeAbacusFrames(useLayout(), useSetting('isLeftHanded'));
}

/** Returns the width available inside a `Card` in the prompt area. */
export function usePromptWidth(): number {
  const padding = SPACING.gutter + getCardPadding(useLayout());
  return useAbacusFrames().panel.width - 2 * padding;
}

type AbacusLayoutProps = {
  header: ReactNode;
  /** The prompt. It scrolls if it is taller than its area. */
  children: ReactNode;
  /** A new key scrolls the prompt back to its top. */
  promptKey?: string | number;
  abacus: AbacusOptions;
  /** One `ButtonRow`. */
  controls: ReactNode;
};

/** The screen of a lesson, a session or a solution, in either orientation. */
export function AbacusLayout({
  header,
  children,
  promptKey,
  abacus,
  controls,
}: AbacusLayoutProps) {
  const { spacing } = useLayout();
  const frames = useAbacusFrames();
  const { abacus: abacusFrame, valueHeight } = frames;
  const isValueShown = useIsValueShown(abacus);

  return (
    <Screen>
      <View style={styles.container}>
        <View style={[styles.frame, frames.panel]}>
          <View style={[styles.gutter, { paddingTop: spacing }]}>{header}</View>
          <ScrollView
            key={promptKey}
            testID="prompt"
            persistentScrollbar
            alwaysBounceVertical={false}
            style={styles.viewport}
            contentContainerStyle={[
              styles.gutter,
              styles.prompt,
              { gap: spacing, paddingTop: spacing },
            ]}
          >
            {children}
          </ScrollView>
        </View>
        <View style={[styles.frame, styles.abacus, abacusFrame]}>
          <View style={{ height: valueHeight }}>
            {isValueShown && (
              <AbacusValue
                controller={abacus.controller}
                maxWidth={abacusFrame.width}
                maxSize={Math.floor((valueHeight - 2) / LINE_HEIGHT_RATIO)}
              />
            )}
          </View>
          <Abacus
            maxWidth={abacusFrame.width}
            maxHeight={abacusFrame.height - valueHeight}
            {...abacus}
          />
        </View>
        <View style={[styles.frame, styles.gutter, frames.controls]}>
          {controls}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  frame: { position: 'absolute' },
  gutter: { paddingHorizontal: SPACING.gutter },
  // Keeps a prompt that scrolls apart from the controls.
  viewport: { marginBottom: SPACING.xs },
  prompt: { flexGrow: 1, paddingBottom: SPACING.xs },
  abacus: { alignItems: 'center', justifyContent: 'center' },
});
