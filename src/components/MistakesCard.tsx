import { formatCount } from '../content/formatCount';
import { DEFAULT_SETUPS, type SessionPlan } from '../domain/sessions/setup';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { useAppSelector } from '../store/hooks';
import { selectMistakes } from '../store/sessionsSlice';
import { LinkCard } from './LinkCard';

const MISTAKES_PLAN: SessionPlan = {
  mode: 'relax',
  setup: { ...DEFAULT_SETUPS.relax, operation: 'mixed' },
  origin: { kind: 'mistakes' },
};

function describeMistakes(mistakeCount: number): string {
  const { problemCount } = MISTAKES_PLAN.setup;
  const caption = `${formatCount(mistakeCount, 'problem')} to try again`;
  return mistakeCount > problemCount
    ? `${caption}, ${problemCount} at a time`
    : caption;
}

/** Starts a session of the newest missed problems. Renders nothing if there are none. */
export function MistakesCard() {
  const navigation = useStackNavigation();
  const mistakeCount = useAppSelector(state => selectMistakes(state).length);
  return (
    mistakeCount > 0 && (
      <LinkCard
        icon="restore"
        accent="pink"
        title="Practise my mistakes"
        caption={describeMistakes(mistakeCount)}
        onPress={() => navigation.navigate('Session', { plan: MISTAKES_PLAN })}
      />
    )
  );
}
