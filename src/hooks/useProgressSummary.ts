import type { ProgressSummary } from '../domain/progress/progressSummary';
import { useAppSelector } from '../store/hooks';
import { selectProgressSummary } from '../store/sessionsSlice';
import { useToday } from './useToday';

export function useProgressSummary(): ProgressSummary {
  const today = useToday();
  return useAppSelector(state => selectProgressSummary(state, today));
}
