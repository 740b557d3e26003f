import { ChoiceCard, type SetupFormProps } from './ChoiceCard';
import { OPERAND_COUNT_SEGMENTS } from './choices';

export function OperandCountCard({ setup, onChange }: SetupFormProps) {
  const hasMixedSigns = setup.operation === 'sub' && setup.operandCount > 2;
  return (
    <ChoiceCard
      label="Numbers"
      detail={hasMixedSigns ? 'A mix of + and −' : 'In each problem'}
      segments={OPERAND_COUNT_SEGMENTS}
      selectedValue={setup.operandCount}
      onChange={operandCount => onChange({ operandCount })}
    />
  );
}
