import type { LessonId } from '../types/adventure';
import type { Lesson } from '../types/lesson';
import { BISHOP_LESSON } from './lessons/bishop';
import { CANDIDATE_MOVES_LESSON } from './lessons/candidateMoves';
import { CASTLING_LESSON } from './lessons/castling';
import { CHECK_LESSON } from './lessons/check';
import { CHECKMATE_LESSON } from './lessons/checkmate';
import { DEFENDERS_LESSON } from './lessons/defenders';
import { DEVELOPMENT_LESSON } from './lessons/development';
import { ENDGAME_LESSON } from './lessons/endgame';
import { EXCHANGES_LESSON } from './lessons/exchanges';
import { FORKS_LESSON } from './lessons/forks';
import { KNIGHT_LESSON } from './lessons/knight';
import { PAWN_LESSON } from './lessons/pawn';
import { QUEEN_AND_KING_LESSON } from './lessons/queenAndKing';
import { QUEEN_MATE_LESSON } from './lessons/queenMate';
import { QUICK_MATES_LESSON } from './lessons/quickMates';
import { ROOK_LESSON } from './lessons/rook';
import { ROOK_MATE_LESSON } from './lessons/rookMate';
import { THREATS_LESSON } from './lessons/threats';

const LESSON_DEFINITIONS = {
  rook: ROOK_LESSON,
  bishop: BISHOP_LESSON,
  queenAndKing: QUEEN_AND_KING_LESSON,
  knight: KNIGHT_LESSON,
  pawn: PAWN_LESSON,
  defenders: DEFENDERS_LESSON,
  threats: THREATS_LESSON,
  exchanges: EXCHANGES_LESSON,
  check: CHECK_LESSON,
  checkmate: CHECKMATE_LESSON,
  rookMate: ROOK_MATE_LESSON,
  queenMate: QUEEN_MATE_LESSON,
  development: DEVELOPMENT_LESSON,
  castling: CASTLING_LESSON,
  quickMates: QUICK_MATES_LESSON,
  forks: FORKS_LESSON,
  candidateMoves: CANDIDATE_MOVES_LESSON,
  endgame: ENDGAME_LESSON,
};

export type LessonStepId = (typeof LESSON_DEFINITIONS)[LessonId]['steps'][number]['id'];

export const LESSONS: Record<LessonId, Lesson<LessonStepId>> = LESSON_DEFINITIONS;
