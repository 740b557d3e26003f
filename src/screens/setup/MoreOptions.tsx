import { useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { LinkCard } from '../../components/LinkCard';
import { ResponsiveColumns } from '../../components/ResponsiveColumns';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import {
  type AnzanVariant,
  EXPERT_DISPLAY_TIMES_MS,
} from '../../domain/sessions/setup';
import {
  hasOperandCountChoice,
  isFlashed,
} from '../../domain/sessions/setupRules';
import { SPACING } from '../../theme/tokens';
import type { SetupFormProps } from './ChoiceCard';
import { listDisplayTimeSegments } from './choices';
import { OperandCountCard } from './OperandCountCard';
import { TechniqueCard } from './TechniqueCard';
import { VariantCard } from './VariantCard';

const INTRODUCTORY_VARIANTS: AnzanVariant[] = ['readBeads', 'faintBeads'];

function isAnyOptionChosen({ mode, setup }: SetupFormProps): boolean {
  const isModeOptionChosen =
    mode === 'anzan'
      ? setup.hasExpertSpeeds || INTRODUCTORY_VARIANTS.includes(setup.variant)
      : setup.operandCount > 2;
  return isModeOptionChosen || setup.technique !== null;
}

function ExpertSpeedsCard({ setup, onChange }: SetupFormProps) {
  return (
    <Card>
      <SwitchRow
        icon="flash-alert"
        label="Expert speeds"
        description="The screen flashes quickly. Leave this off if flashing bothers you."
        isOn={setup.hasExpertSpeeds}
        onChange={hasExpertSpeeds => onChange({ hasExpertSpeeds })}
      />
      {setup.hasExpertSpeeds && (
        <SegmentedControl
          label="Expert display time"
          segments={listDisplayTimeSegments(EXPERT_DISPLAY_TIMES_MS)}
          selectedValue={setup.displayTimeMs}
          onChange={displayTimeMs => onChange({ displayTimeMs })}
        />
      )}
    </Card>
  );
}

function OptionCards(props: SetupFormProps) {
  const { mode, setup } = props;
  const isSum = hasOperandCountChoice(mode, setup);
  const techniqueCard = isSum ? (
    <TechniqueCard {...props} />
  ) : (
    <Card>
      <Text preset="bodySmall" color="mutedText">
        More numbers and technique drills are for sums with + or −.
      </Text>
    </Card>
  );

  if (mode === 'relax') {
    return isSum ? (
      <ResponsiveColumns
        first={<OperandCountCard {...props} />}
        second={techniqueCard}
      />
    ) : (
      techniqueCard
    );
  }
  return (
    <ResponsiveColumns
      first={
        <>
          <VariantCard
            {...props}
            title="First steps"
            variants={INTRODUCTORY_VARIANTS}
            advice="Take these in order, then go on to **Hidden beads** and **Flash**."
          />
          {isFlashed(mode, setup) && <ExpertSpeedsCard {...props} />}
        </>
      }
      second={techniqueCard}
    />
  );
}

type MoreOptionsProps = SetupFormProps & {
  /** Called with the section's top, once it is laid out after the user expands it. */
  onExpand: (top: number) => void;
};

/** The drills of Relax and Anzan. It starts expanded if one of them is in effect. */
export function MoreOptions({ onExpand, ...props }: MoreOptionsProps) {
  const [isExpanded, setIsExpanded] = useState(() => isAnyOptionChosen(props));
  const isExpanding = useRef(false);
  const isAnzan = props.mode === 'anzan';

  function toggleSection() {
    isExpanding.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    if (isExpanding.current) {
      isExpanding.current = false;
      onExpand(nativeEvent.layout.y);
    }
  }

  return (
    <View onLayout={handleLayout} style={styles.section}>
      <LinkCard
        icon="tune-variant"
        accent="indigo"
        title="More options"
        caption={
          isAnzan
            ? 'First steps, techniques, expert speeds'
            : 'Column sums and technique drills'
        }
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={toggleSection}
      />
      {isExpanded && <OptionCards {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap },
});
