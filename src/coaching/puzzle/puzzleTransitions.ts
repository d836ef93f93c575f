import { getAttackMarks } from '../../chess/boardMarks';
import { applyMove } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import { pickLineVariant } from '../../curriculum/speechLines';
import { findRecapture } from '../../games/answers/findRecapture';
import { getMiniGame } from '../../games/registry';
import { calculatePuzzleStars } from '../../progress/stars';
import type { UciMove } from '../../types/chess';
import type { PuzzleCue, PuzzleMarks } from '../../types/miniGame';
import type { AcceptedAnswer, MissedAnswer, MissReason } from '../../types/puzzle';
import { getDisplayedPosition } from '../getDisplayedPosition';
import { REVEAL_MISS_COUNT } from '../missCounts';
import { getPromptCue } from './puzzleCues';
import type { HelpLevel, PuzzleProgress, PuzzleState } from './puzzleState';

function startCue(state: PuzzleProgress, cue: PuzzleCue): PuzzleProgress {
  return { ...state, cue, cueIndex: state.cueIndex + 1 };
}

/** Lets the current line finish. */
function replaceMarks(state: PuzzleProgress, marks?: PuzzleMarks): PuzzleProgress {
  return { ...state, cue: { ...state.cue, marks } };
}

export function playBoardMove(
  state: PuzzleProgress,
  move: UciMove,
  marks?: PuzzleMarks,
): PuzzleProgress {
  return { ...replaceMarks(state, marks), board: getDisplayedPosition(state.board.fen, move) };
}

/** Rewinds whatever the board shows beyond `state.position`. */
export function askForAnswer(state: PuzzleProgress, helpLevel: HelpLevel): PuzzleState {
  const cue = getPromptCue(state, helpLevel);
  const lastReply = state.position.turns.at(-1)?.reply;
  return {
    ...startCue(state, cue),
    phase: 'awaitingAnswer',
    board: { fen: state.position.fen, lastMove: lastReply ? parseUciMove(lastReply) : null },
    promptLineIds: cue.lineIds,
  };
}

export function askAfterMiss(state: PuzzleProgress): PuzzleState {
  return askForAnswer(state, state.missCount < REVEAL_MISS_COUNT ? 'hint' : 'reveal');
}

/** After a reveal, every later step has its hint. An unchanged prompt is not spoken again. */
export function askAfterCorrectAnswer(state: PuzzleProgress): PuzzleState {
  const nextState = askForAnswer(state, state.missCount < REVEAL_MISS_COUNT ? 'none' : 'hint');
  const isRepetition = nextState.promptLineIds.join() === state.promptLineIds.join();
  return isRepetition ? { ...nextState, cue: { ...nextState.cue, lineIds: [] } } : nextState;
}

export function explainMiss(
  state: PuzzleProgress,
  reason: MissReason,
  marks?: PuzzleMarks,
): PuzzleState {
  return {
    ...startCue(state, { lineIds: [`puzzle.miss.${reason}`], marks, pose: 'thinking' }),
    phase: 'explainingMiss',
    missCount: state.missCount + 1,
  };
}

/** The board must already show `move`. */
export function rejectMove(state: PuzzleProgress, move: UciMove, miss: MissedAnswer): PuzzleState {
  const { reason } = miss;
  // Without its recapture, an even exchange would look like a won piece.
  const reply = miss.reply ?? findRecapture(state.board.fen, parseUciMove(move).to);
  if (!reply) {
    return explainMiss(state, reason);
  }
  const refutation = applyMove(state.board.fen, reply);
  const marks = refutation.captured ? getAttackMarks([refutation]) : undefined;
  return { ...replaceMarks(state, marks), phase: 'awaitingRefutation', reply, reason };
}

/** When the answer is a move, the board must already show it. */
export function acceptAnswer(
  state: PuzzleProgress,
  { status, reply, position }: AcceptedAnswer,
): PuzzleState {
  const game = getMiniGame(state.puzzle.type);
  const nextState = { ...state, position };
  if (status === 'solved') {
    return praiseSolution(nextState);
  }
  if (!reply) {
    return askAfterCorrectAnswer(nextState);
  }
  const marks = game.getCorrectMoveMarks?.(state.position.fen, state.board.fen);
  return { ...replaceMarks(nextState, marks), phase: 'awaitingReply' };
}

/** After a reveal the coach praises the effort, since the child did not find the answer. */
function praiseSolution(state: PuzzleProgress): PuzzleState {
  const { puzzle, position, variantIndex, missCount } = state;
  const praise = getMiniGame(puzzle.type).getPraise(puzzle, position, variantIndex);
  const lineIds =
    missCount < REVEAL_MISS_COUNT
      ? praise.lineIds
      : [...praise.lineIds.slice(0, -1), pickLineVariant('puzzle.solvedAfterReveal', variantIndex)];
  return {
    ...startCue(state, { lineIds, marks: praise.marks, pose: 'cheering' }),
    phase: 'solved',
    stars: calculatePuzzleStars(missCount),
  };
}
