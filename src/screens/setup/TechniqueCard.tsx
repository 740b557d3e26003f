import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { RadioRow } from '../../components/RadioRow';
import { Text } from '../../components/Text';
import { TECHNIQUE_NAMES } from '../../content/explanations/names';
import { TECHNIQUES } from '../../domain/problems/types';
import { listTechniqueChoices } from '../../domain/sessions/setupRules';
import type { SetupFormProps } from './ChoiceCard';

const TITLE = 'Technique focus';

export function TechniqueCard({ mode, setup, onChange }: SetupFormProps) {
  const techniques = listTechniqueChoices(mode, setup);
  return (
    <Card role="radiogroup" aria-label={TITLE}>
      <CardHeading preset="label" title={TITLE} />
      {[null, ...techniques].map(technique => (
        <RadioRow
          key={technique}
          label={technique ? TECHNIQUE_NAMES[technique] : 'Any technique'}
          isSelected={technique === setup.technique}
          onPress={() => onChange({ technique })}
        />
      ))}
      {techniques.length < TECHNIQUES.length && (
        <Text preset="caption" color="mutedText">
          The others don’t come up with this level and this many numbers.
        </Text>
      )}
    </Card>
  );
}
