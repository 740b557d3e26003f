import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import {
  SegmentedControl,
  type SegmentedControlProps,
} from '../../components/SegmentedControl';
import type { SessionMode, SessionSetup } from '../../domain/sessions/setup';

export type SetupFormProps = {
  mode: SessionMode;
  /** The result of `resolveSetup`. */
  setup: SessionSetup;
  onChange: (changes: Partial<SessionSetup>) => void;
};

type ChoiceCardProps<Value> = SegmentedControlProps<Value> & {
  detail?: string;
  children?: ReactNode;
};

export function ChoiceCard<Value>({
  detail,
  children,
  ...controlProps
}: ChoiceCardProps<Value>) {
  return (
    <Card>
      <CardHeading preset="label" title={controlProps.label} detail={detail} />
      <SegmentedControl {...controlProps} />
      {children}
    </Card>
  );
}
