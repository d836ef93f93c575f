import type { LessonId } from '../../types/adventure';
import { STEP_LINE_ROLES, type StepLineRole } from '../../types/lesson';
import { LESSONS, type LessonStepId } from '../lessons';

type ScriptLineId = `lesson.${LessonStepId}.${StepLineRole}` | `lesson.${LessonId}.summary`;

/** The text of these lines is written in the lesson files, beside the position that it describes. */
const SCRIPT_LINES: Record<ScriptLineId, string> = Object.fromEntries(
  Object.entries(LESSONS).flatMap(([lessonId, { steps, summary }]): string[][] => [
    ...steps.flatMap((step) =>
      STEP_LINE_ROLES.map((role) => [`lesson.${step.id}.${role}`, step[role]]),
    ),
    [`lesson.${lessonId}.summary`, summary],
  ]),
);

export const LESSON_LINES = {
  ...SCRIPT_LINES,
  'lesson.watch': 'Watch this move!',
  'lesson.selectPiece': 'Tap one of your light pieces first. Which one will move?',
  'lesson.stalemate': 'Oops, that was stalemate! He had no move left.',
  'lesson.nextAnswer': 'That is one! Where is the other?',
  'lesson.reveal.tap': 'Let’s do it together. Can you tap where I am pointing?',
  'lesson.reveal.move': 'Let’s do it together. Can you follow my arrow?',
};
