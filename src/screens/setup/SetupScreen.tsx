import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { MistakesCard } from '../../components/MistakesCard';
import { ResponsiveColumns } from '../../components/ResponsiveColumns';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TitleHeader } from '../../components/TitleHeader';
import { MODE_NAMES } from '../../content/sessionText';
import type { SessionMode } from '../../domain/sessions/setup';
import { isReadingDrill, resolveSetup } from '../../domain/sessions/setupRules';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveSetup, selectSetup } from '../../store/setupSlice';
import { BestCard } from './BestCard';
import type { SetupFormProps } from './ChoiceCard';
import { LengthChoices, LevelCard, OperationCard } from './MainChoices';
import { MoreOptions } from './MoreOptions';
import { SampleCard } from './SampleCard';
import { VariantCard } from './VariantCard';

/** The setup form of Relax, Challenge and Anzan. */
export function SetupScreen({
  route,
}: StaticScreenProps<{ mode: SessionMode }>) {
  const { mode } = route.params;
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const storedSetup = useAppSelector(state => selectSetup(state, mode));
  const setup = useMemo(
    () => resolveSetup(mode, storedSetup),
    [mode, storedSetup],
  );
  const form: SetupFormProps = {
    mode,
    setup,
    onChange: changes =>
      dispatch(saveSetup({ mode, setup: { ...storedSetup, ...changes } })),
  };

  function startSession() {
    navigation.navigate('Session', {
      plan: { mode, setup, origin: { kind: 'setup' } },
    });
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<TitleHeader title={MODE_NAMES[mode]} />}
      footer={<Button label="Start" onPress={startSession} />}
    >
      <ResponsiveColumns
        first={
          <>
            <SampleCard mode={mode} setup={setup} />
            {mode === 'anzan' && (
              <VariantCard
                {...form}
                title="Variant"
                variants={['flash', 'hiddenBeads']}
                advice="New to anzan? Begin with **Read the beads**, under More options."
              />
            )}
            {!isReadingDrill(mode, setup) && <OperationCard {...form} />}
          </>
        }
        second={
          <>
            <LevelCard {...form} />
            <LengthChoices {...form} />
            {mode === 'challenge' && <BestCard setup={setup} />}
            {mode === 'relax' && <MistakesCard />}
          </>
        }
      />
      {mode !== 'challenge' && (
        <MoreOptions
          {...form}
          onExpand={y =>
            scrollRef.current?.scrollTo({ y, animated: !isMotionReduced })
          }
        />
      )}
    </ScrollScreen>
  );
}
