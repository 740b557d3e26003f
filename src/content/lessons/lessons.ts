import type { Lesson, SectionId } from '../../domain/lessons/types';
import { OPERATION_NAMES } from '../explanations/names';
import { ADD_FIVE_COMPLEMENT_LESSONS } from './curriculum/addFiveComplements';
import { ADD_TEN_COMPLEMENT_LESSONS } from './curriculum/addTenComplements';
import { COMBINED_LESSONS } from './curriculum/combined';
import { EARTH_MOVE_LESSONS } from './curriculum/earthMoves';
import { HEAVEN_MOVE_LESSONS } from './curriculum/heavenMoves';
import { LONG_CARRY_LESSONS } from './curriculum/longCarries';
import { LONG_DIVISION_LESSONS } from './curriculum/longDivision';
import { LONG_MULTIPLICATION_LESSONS } from './curriculum/longMultiplication';
import { LONG_SUM_LESSONS } from './curriculum/longSums';
import { PLACE_VALUE_LESSONS } from './curriculum/placeValue';
import { SHORT_DIVISION_LESSONS } from './curriculum/shortDivision';
import { SHORT_MULTIPLICATION_LESSONS } from './curriculum/shortMultiplication';
import { SINGLE_COLUMN_LESSONS } from './curriculum/singleColumn';
import { SUB_FIVE_COMPLEMENT_LESSONS } from './curriculum/subFiveComplements';
import { SUB_TEN_COMPLEMENT_LESSONS } from './curriculum/subTenComplements';

/** In teaching order, which alternates between addition and subtraction. */
export const LESSONS: readonly Lesson[] = [
  ...SINGLE_COLUMN_LESSONS,
  ...PLACE_VALUE_LESSONS,
  ...EARTH_MOVE_LESSONS,
  ...HEAVEN_MOVE_LESSONS,
  ...ADD_FIVE_COMPLEMENT_LESSONS,
  ...SUB_FIVE_COMPLEMENT_LESSONS,
  ...ADD_TEN_COMPLEMENT_LESSONS,
  ...SUB_TEN_COMPLEMENT_LESSONS,
  ...COMBINED_LESSONS,
  ...LONG_CARRY_LESSONS,
  ...LONG_SUM_LESSONS,
  ...SHORT_MULTIPLICATION_LESSONS,
  ...LONG_MULTIPLICATION_LESSONS,
  ...SHORT_DIVISION_LESSONS,
  ...LONG_DIVISION_LESSONS,
];

export function getLesson(lessonId: string): Lesson {
  const lesson = LESSONS.find(({ id }) => id === lessonId);
  if (!lesson) {
    throw new RangeError(`No lesson has the id "${lessonId}"`);
  }
  return lesson;
}

export function listSectionLessons(sectionId: SectionId): Lesson[] {
  return LESSONS.filter(lesson => lesson.sectionId === sectionId);
}

export function getSectionName(sectionId: SectionId): string {
  return sectionId === 'read' ? 'Meet the soroban' : OPERATION_NAMES[sectionId];
}
