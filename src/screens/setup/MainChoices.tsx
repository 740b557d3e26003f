import { OPERATION_NAMES } from '../../content/explanations/names';
import { STANDARD_DISPLAY_TIMES_MS } from '../../domain/sessions/setup';
import {
  hasOperandCountChoice,
  isFlashed,
  isReadingDrill,
} from '../../domain/sessions/setupRules';
import { ChoiceCard, type SetupFormProps } from './ChoiceCard';
import {
  describeLevel,
  DURATION_SEGMENTS,
  LEVEL_SEGMENTS,
  listDisplayTimeSegments,
  OPERATION_SEGMENTS,
  PROBLEM_COUNT_SEGMENTS,
} from './choices';
import { OperandCountCard } from './OperandCountCard';

export function OperationCard({ setup, onChange }: SetupFormProps) {
  return (
    <ChoiceCard
      label="Operation"
      detail={OPERATION_NAMES[setup.operation]}
      segments={OPERATION_SEGMENTS}
      selectedValue={setup.operation}
      onChange={operation => onChange({ operation })}
    />
  );
}

export function LevelCard({ mode, setup, onChange }: SetupFormProps) {
  return (
    <ChoiceCard
      label="Level"
      detail={describeLevel(setup, isReadingDrill(mode, setup))}
      segments={LEVEL_SEGMENTS}
      selectedValue={setup.level}
      onChange={level => onChange({ level })}
    />
  );
}

/** The choices of how long the session and each problem last. */
export function LengthChoices(props: SetupFormProps) {
  const { mode, setup, onChange } = props;
  if (mode === 'challenge') {
    return (
      <ChoiceCard
        label="Time"
        segments={DURATION_SEGMENTS}
        selectedValue={setup.durationSec}
        onChange={durationSec => onChange({ durationSec })}
      />
    );
  }
  return (
    <>
      <ChoiceCard
        label="Problems"
        segments={PROBLEM_COUNT_SEGMENTS}
        selectedValue={setup.problemCount}
        onChange={problemCount => onChange({ problemCount })}
      />
      {mode === 'anzan' && hasOperandCountChoice(mode, setup) && (
        <OperandCountCard {...props} />
      )}
      {isFlashed(mode, setup) && (
        <ChoiceCard
          label="Display time"
          detail={`${setup.displayTimeMs / 1000} s for each number`}
          segments={listDisplayTimeSegments(STANDARD_DISPLAY_TIMES_MS)}
          selectedValue={setup.displayTimeMs}
          onChange={displayTimeMs => onChange({ displayTimeMs })}
        />
      )}
    </>
  );
}
