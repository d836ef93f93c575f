import { getAttackMarks, getMateMarks } from '../../chess/boardMarks';
import { parsePlacement } from '../../chess/fen';
import { getKingRegion } from '../../chess/kingRegion';
import { MATERIAL_VALUES } from '../../chess/pieces';
import { getLegalDestinations, getPositionStatus, listKingAttacks } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import type { BoardMarks } from '../../types/board';
import type { Square } from '../../types/chess';
import { HINT_MISS_COUNT, REVEAL_MISS_COUNT } from '../missCounts';
import { findRouteMove } from './findRouteMove';
import {
  getCollectorSquare,
  getCurrentStep,
  listRemainingSquares,
  type LessonState,
} from './lessonState';

export interface LessonMarks extends BoardMarks {
  /** The piece that is selected in advance, so that one tap moves it. */
  defaultSquare?: Square;
}

function getCheckMarks(fen: string): LessonMarks {
  const checks = listKingAttacks(fen);
  if (checks.length === 0) {
    return {};
  }
  return getPositionStatus(fen) === 'checkmate' ? getMateMarks(fen) : getAttackMarks(checks);
}

function getPositionMarks(state: LessonState): LessonMarks {
  const step = getCurrentStep(state);
  const { fen, lastMove } = state.position;
  const regionSquares = step.showsKingRegion ? getKingRegion(fen, 'b') : [];
  if (state.phase === 'playingIntro') {
    return { regionSquares };
  }
  switch (step.kind) {
    case 'tap':
      // Check arrows would give the answer away.
      return {
        ...step.promptMarks,
        lastMove,
        regionSquares,
        highlightedSquares: state.foundSquares,
      };
    case 'move':
      return { ...getCheckMarks(fen), lastMove, regionSquares };
    case 'collect':
      return { regionSquares, starSquares: listRemainingSquares(state, step.starSquares) };
  }
}

function getHintMarks(state: LessonState): LessonMarks {
  const step = getCurrentStep(state);
  switch (step.kind) {
    case 'tap':
      return { highlightedSquares: step.hintSquares };
    case 'move':
      return { glowSquares: [parseUciMove(step.acceptedMoves[0]).from] };
    case 'collect':
      return {
        highlightedSquares: getLegalDestinations(
          state.position.fen,
          getCollectorSquare(state, step),
        ),
      };
  }
}

function getRevealMarks(state: LessonState): LessonMarks {
  const step = getCurrentStep(state);
  if (step.kind === 'tap') {
    const [pointerSquare] = listRemainingSquares(state, step.answerSquares);
    return { pointerSquare, glowSquares: [pointerSquare] };
  }
  const { from, to } =
    step.kind === 'move'
      ? parseUciMove(step.acceptedMoves[0])
      : findRouteMove(
          state.position.fen,
          getCollectorSquare(state, step),
          listRemainingSquares(state, step.starSquares),
        );
  return { pointerSquare: to, defaultSquare: from, arrows: [{ from, to, kind: 'suggestion' }] };
}

function getQuestionMarks(state: LessonState): LessonMarks {
  const step = getCurrentStep(state);
  switch (step.kind) {
    case 'tap':
      return {};
    case 'move':
      return { ...step.promptMarks };
    case 'collect':
      return {
        ...(state.position.lastMove ? {} : step.promptMarks),
        defaultSquare: getCollectorSquare(state, step),
      };
  }
}

function getValueMarks(state: LessonState): LessonMarks {
  const { fen, valueSquares = [] } = getCurrentStep(state);
  const valueMarks = [...parsePlacement(fen)]
    .filter(([square]) => valueSquares.includes(square))
    .map(([square, piece]) => ({ square, count: MATERIAL_VALUES[piece.type] }));
  return state.position.fen === fen ? { valueMarks } : {};
}

export function getLessonMarks(state: LessonState): LessonMarks {
  const marks = { ...getPositionMarks(state), ...getValueMarks(state) };
  const { answerAttacks } = getCurrentStep(state);
  if (state.phase === 'praising' && answerAttacks) {
    return { ...marks, ...getAttackMarks(answerAttacks) };
  }
  if (state.phase !== 'awaitingAnswer') {
    return marks;
  }
  return {
    ...marks,
    ...getQuestionMarks(state),
    ...(state.missCount === HINT_MISS_COUNT ? getHintMarks(state) : {}),
    ...(state.missCount >= REVEAL_MISS_COUNT ? getRevealMarks(state) : {}),
  };
}
