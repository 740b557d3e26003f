import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Confetti } from '../../components/Confetti';
import { Dialog } from '../../components/Dialog';
import { NewBadges } from '../../components/NewBadges';
import { getLesson } from '../../content/lessons/lessons';
import { createLessonPlan } from '../../domain/lessons/lessonDrill';
import type { SessionPlan } from '../../domain/sessions/setup';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { RADIUS, SPACING } from '../../theme/tokens';

const TITLE = 'Lesson done!';
const CONFETTI_HEIGHT = 70;

export type LessonCompletion = { lessonId: string; badgeIds: string[] };

type CompletionDialogProps = {
  completion: LessonCompletion;
  onDismiss: () => void;
};

export function CompletionDialog({
  completion,
  onDismiss,
}: CompletionDialogProps) {
  const navigation = useStackNavigation();
  const lesson = getLesson(completion.lessonId);
  const plan = createLessonPlan(lesson);
  useAnnouncement(`${TITLE} ${lesson.summary}`);

  function startPractice(practicePlan: SessionPlan) {
    onDismiss();
    navigation.navigate('Session', { plan: practicePlan });
  }

  return (
    <Dialog
      icon="check-bold"
      accent="green"
      title={TITLE}
      message={lesson.summary}
      onDismiss={onDismiss}
    >
      <NewBadges badgeIds={completion.badgeIds} />
      <ButtonRow isDebouncedOnMount isWrapping>
        <Button
          label="Continue"
          variant={plan ? 'tinted' : 'primary'}
          isWide
          onPress={onDismiss}
          style={styles.button}
        />
        {plan && (
          <Button
            label="Practise this"
            isWide
            onPress={() => startPractice(plan)}
            style={styles.button}
          />
        )}
      </ButtonRow>
      <View style={styles.backdrop}>
        <Confetti height={CONFETTI_HEIGHT} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.gap },
  backdrop: {
    ...StyleSheet.absoluteFill,
    zIndex: -1,
    overflow: 'hidden',
    borderRadius: RADIUS.header,
    pointerEvents: 'none',
  },
});
