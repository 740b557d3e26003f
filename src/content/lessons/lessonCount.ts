export const LESSON_COUNT = 38;
