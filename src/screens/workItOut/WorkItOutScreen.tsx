import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { HeaderRow } from '../../components/HeaderRow';
import { Keypad } from '../../components/Keypad';
import { KeypadLayout } from '../../components/KeypadLayout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TypedDisplay } from '../../components/TypedDisplay';
import {
  explainRefusal,
  INPUT_LIMIT_MESSAGES,
} from '../../content/explanations/explainRefusal';
import {
  EMPTY_TYPED_INPUT,
  formatTypedInput,
  parseTypedProblem,
  reduceTypedInput,
  type Refusal,
  type TypedKey,
} from '../../domain/problems/typedProblem';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../hooks/useSetting';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function WorkItOutScreen() {
  const navigation = useStackNavigation();
  const { isCompact } = useLayout();
  const columnCount = useSetting('columnCount');
  const [input, setInput] = useState(EMPTY_TYPED_INPUT);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const text = formatTypedInput(input);
  const errorMessage = refusal
    ? explainRefusal(refusal)
    : input.exceededLimit && INPUT_LIMIT_MESSAGES[input.exceededLimit];

  const enterKey = useCallback((key: TypedKey) => {
    setInput(previousInput => reduceTypedInput(previousInput, key));
    setRefusal(null);
  }, []);

  function showSolution() {
    const result = parseTypedProblem(input, columnCount);
    setRefusal(result.refusal);
    if (result.problem) {
      navigation.navigate('Solution', { problem: result.problem });
    }
  }

  return (
    <KeypadLayout
      header={
        <HeaderRow>
          <BackButton kind="close" />
          <Text preset="heading" role="heading" style={styles.title}>
            Work it out
          </Text>
        </HeaderRow>
      }
      keypad={<Keypad hasOperators onKeyPress={enterKey} />}
      controls={
        <ButtonRow>
          <Button
            label="Show me"
            icon="play"
            isWide
            isDisabled={text === ''}
            onPress={showSolution}
          />
        </ButtonRow>
      }
    >
      {errorMessage && (
        <Notice tone="error" title="That won’t work" message={errorMessage} />
      )}
      <TypedDisplay
        label="Type any problem"
        text={text}
        isCondensed={isCompact && errorMessage !== null}
      />
      {!errorMessage && (
        <Text preset="bodySmall" color="mutedText" isCentered>
          Pachi shows every bead move, and why.
        </Text>
      )}
    </KeypadLayout>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
