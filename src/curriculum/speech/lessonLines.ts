export const LESSON_LINES = {};
