import { useReducer } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Keypad } from '../../../components/Keypad';
import { KeypadLayout } from '../../../components/KeypadLayout';
import { Text } from '../../../components/Text';
import { TypedDisplay } from '../../../components/TypedDisplay';
import { INPUT_LIMIT_MESSAGES } from '../../../content/explanations/explainRefusal';
import { isAdditive } from '../../../domain/problems/operands';
import {
  EMPTY_TYPED_INPUT,
  formatTypedInput,
  reduceTypedInput,
} from '../../../domain/problems/typedProblem';
import type { Problem } from '../../../domain/problems/types';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SessionHeader } from '../SessionHeader';
import type { Session } from '../useSession';

function getQuestion({ operation, operands }: Problem): string {
  if (operands.length === 1) {
    return 'What did the beads show?';
  }
  return isAdditive(operation) ? 'What was the total?' : 'What is the answer?';
}

export function FlashAnswer({ session }: { session: Session }) {
  const { problem } = session;
  const [input, enterKey] = useReducer(reduceTypedInput, EMPTY_TYPED_INPUT);
  const [value] = input.operands;
  const question = getQuestion(problem);
  const limitMessage =
    input.exceededLimit && INPUT_LIMIT_MESSAGES[input.exceededLimit];
  useAnnouncement(question);
  useAnnouncement(limitMessage);

  function checkTypedValue() {
    if (value !== undefined) {
      session.checkAnswer(value, value === problem.answer);
    }
  }

  return (
    <KeypadLayout
      header={<SessionHeader session={session} />}
      keypad={<Keypad onKeyPress={enterKey} />}
      controls={
        <ButtonRow>
          <Button
            label="Skip"
            variant="secondary"
            onPress={session.advanceProblem}
          />
          <Button
            label="Check"
            isWide
            isDisabled={value === undefined}
            onPress={checkTypedValue}
          />
        </ButtonRow>
      }
    >
      <TypedDisplay label={question} text={formatTypedInput(input)} />
      <Text preset="caption" color="errorText" isCentered>
        {limitMessage ?? ' '}
      </Text>
    </KeypadLayout>
  );
}
