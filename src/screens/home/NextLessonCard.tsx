import { describePosition } from '../../content/lessons/describePosition';
import { getSectionName, LESSONS } from '../../content/lessons/lessons';
import { estimateMinutes } from '../../domain/lessons/estimateMinutes';
import { findRecommendedLesson } from '../../domain/lessons/lessonStatus';
import type { Lesson } from '../../domain/lessons/types';
import { useLessonSteps } from '../../hooks/useLessonSteps';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/lessonsSlice';
import { HeroCard } from './HeroCard';

function RecommendedLessonCard({ lesson }: { lesson: Lesson }) {
  const navigation = useStackNavigation();
  const progressById = useAppSelector(selectLessonProgress);
  const progress = progressById[lesson.id];
  const duration = `about ${estimateMinutes(useLessonSteps(lesson))} min`;
  const openLesson = () =>
    navigation.navigate('Lesson', { lessonId: lesson.id });

  if (Object.keys(progressById).length === 0) {
    return (
      <HeroCard
        label="New to the soroban?"
        title="Start with the first lesson"
        caption={`It takes ${duration}`}
        buttonLabel="Start"
        onPress={openLesson}
      />
    );
  }
  const detail = progress ? describePosition(lesson, progress) : duration;
  return (
    <HeroCard
      label="Up next"
      title={lesson.title}
      caption={`${getSectionName(lesson.sectionId)} · ${detail}`}
      buttonLabel="Continue"
      onPress={openLesson}
    />
  );
}

export function NextLessonCard() {
  const navigation = useStackNavigation();
  const progressById = useAppSelector(selectLessonProgress);
  const lesson = findRecommendedLesson(LESSONS, progressById);
  return lesson ? (
    <RecommendedLessonCard lesson={lesson} />
  ) : (
    <HeroCard
      label={`All ${LESSONS.length} lessons done`}
      title="You know the soroban!"
      caption="A little practice each day brings the speed."
      buttonLabel="Keep practising"
      onPress={() => navigation.navigate('Setup', { mode: 'relax' })}
    />
  );
}
