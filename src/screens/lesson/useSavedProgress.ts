import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../components/ToastHost';
import { listBadges } from '../../content/badges';
import type { PlayerState } from '../../domain/lessons/playerReducer';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  finishLesson,
  saveLessonStep,
  selectLessonProgress,
} from '../../store/lessonsSlice';

/** Saves each change of step. At the end, saves the lesson and opens the list. */
export function useSavedProgress(
  lessonId: string,
  { steps, stepIndex, phase }: PlayerState,
) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const progress = useAppSelector(selectLessonProgress)[lessonId];
  const isFinished = phase === 'finished';

  const saveProgress = useEffectEvent(() => {
    if (isFinished) {
      const badgeIds = dispatch(finishLesson(lessonId));
      navigation.popTo('Tutorials', { completion: { lessonId, badgeIds } });
    } else if (stepIndex !== (progress?.lastStepIndex ?? 0)) {
      dispatch(saveLessonStep({ lessonId, stepIndex }));
    }
  });

  // Closing while the last step's check is shown still finishes the lesson.
  const saveOnClose = useEffectEvent(() => {
    if (phase === 'passed' && stepIndex === steps.length - 1) {
      for (const badge of listBadges(dispatch(finishLesson(lessonId)))) {
        showToast('success', `New badge: ${badge.title}`);
      }
    }
  });

  useEffect(() => saveProgress(), [stepIndex, isFinished]);
  useEffect(() => () => saveOnClose(), []);
}
