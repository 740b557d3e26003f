import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { RadioRow } from '../../components/RadioRow';
import { RichText } from '../../components/RichText';
import { VARIANT_NAMES } from '../../content/sessionText';
import type { AnzanVariant } from '../../domain/sessions/setup';
import type { SetupFormProps } from './ChoiceCard';
import { VARIANT_DESCRIPTIONS } from './choices';

type VariantCardProps = SetupFormProps & {
  title: string;
  variants: readonly AnzanVariant[];
  advice: string;
};

export function VariantCard({
  title,
  variants,
  advice,
  setup,
  onChange,
}: VariantCardProps) {
  return (
    <Card role="radiogroup" aria-label={title}>
      <CardHeading preset="label" title={title} />
      {variants.map(variant => (
        <RadioRow
          key={variant}
          label={VARIANT_NAMES[variant]}
          description={VARIANT_DESCRIPTIONS[variant]}
          isSelected={variant === setup.variant}
          onPress={() => onChange({ variant })}
        />
      ))}
      <RichText preset="caption" color="mutedText">
        {advice}
      </RichText>
    </Card>
  );
}
