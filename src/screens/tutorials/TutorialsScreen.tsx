import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { PressDebounce } from '../../components/PressDebounce';
import { getLesson, LESSONS } from '../../content/lessons/lessons';
import { findRecommendedLesson } from '../../domain/lessons/lessonStatus';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/lessonsSlice';
import { CompletionDialog, type LessonCompletion } from './CompletionDialog';
import { SectionAccordion } from './SectionAccordion';
import { SectionPanes } from './SectionPanes';

type TutorialsParams = { completion: LessonCompletion } | undefined;

export function TutorialsScreen({ route }: StaticScreenProps<TutorialsParams>) {
  const completion = route.params?.completion;
  const [dismissedCompletion, setDismissedCompletion] =
    useState<LessonCompletion>();
  const progressById = useAppSelector(selectLessonProgress);
  const recommendedLesson = findRecommendedLesson(LESSONS, progressById);
  const finishedLesson = completion && getLesson(completion.lessonId);
  const { isLandscape } = useLayout();
  const { hasTwoColumns } = useContentMetrics();
  const Sections =
    hasTwoColumns && isLandscape ? SectionPanes : SectionAccordion;

  return (
    <>
      <PressDebounce isDebouncedOnMount>
        <Sections
          // After each finished lesson, the list opens on what has changed.
          key={`${finishedLesson?.id}-${recommendedLesson?.id}`}
          recommendedLesson={recommendedLesson}
          finishedLesson={finishedLesson}
        />
      </PressDebounce>
      {completion && completion !== dismissedCompletion && (
        <CompletionDialog
          completion={completion}
          onDismiss={() => setDismissedCompletion(completion)}
        />
      )}
    </>
  );
}
