import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { LinkCard } from '../../components/LinkCard';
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
  isReadingDrill,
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

type MoreOptionsProps = SetupFormProps & {
  /** Called with the section, once it is laid out after the user expands it. */
  onExpand: (section: View) => void;
};

/** The drills of Relax and Anzan. It starts expanded if one of them is in effect. */
export function MoreOptions({ onExpand, ...props }: MoreOptionsProps) {
  const { mode, setup } = props;
  const [isExpanded, setIsExpanded] = useState(() => isAnyOptionChosen(props));
  const sectionRef = useRef<View>(null);
  const isExpanding = useRef(false);
  const isAnzan = mode === 'anzan';
  const isSum = hasOperandCountChoice(mode, setup);

  function toggleSection() {
    isExpanding.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  function handleLayout() {
    if (isExpanding.current && sectionRef.current) {
      isExpanding.current = false;
      onExpand(sectionRef.current);
    }
  }

  return (
    <View ref={sectionRef} onLayout={handleLayout} style={styles.section}>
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
      {isExpanded && (
        <>
          {isAnzan && (
            <VariantCard
              {...props}
              title="First steps"
              variants={INTRODUCTORY_VARIANTS}
              advice="Take these in order, then go on to **Hidden beads** and **Flash**."
            />
          )}
          {isSum && !isAnzan && <OperandCountCard {...props} />}
          {isSum && <TechniqueCard {...props} />}
          {!isSum && !isReadingDrill(mode, setup) && (
            <Card>
              <Text preset="bodySmall" color="mutedText">
                Choose + or − to add more numbers or to drill one technique.
              </Text>
            </Card>
          )}
          {isFlashed(mode, setup) && <ExpertSpeedsCard {...props} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap },
});
