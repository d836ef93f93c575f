import { findKingSquare, getSideToMove, parsePlacement } from '../../chess/fen';
import { getKingRegion } from '../../chess/kingRegion';
import { getOppositeColor, MATERIAL_VALUES } from '../../chess/pieces';
import { getLegalDestinations, getPositionStatus, listAttackers } from '../../chess/rules';
import { listAdjacentSquares } from '../../chess/squares';
import { parseUciMove } from '../../chess/uci';
import type { BoardArrow, BoardMarks } from '../../types/board';
import type { Square, SquarePair } from '../../types/chess';
import { findRouteMove } from './findRouteMove';
import {
  getCollectorSquare,
  getCurrentStep,
  HINT_MISS_COUNT,
  listRemainingSquares,
  REVEAL_MISS_COUNT,
  type LessonState,
} from './lessonState';

export interface LessonMarks extends BoardMarks {
  /** The piece that is selected in advance, so that one tap moves it. */
  defaultSquare?: Square;
}

function createThreatArrow({ from, to }: SquarePair): BoardArrow {
  return { from, to, kind: 'threat' };
}

/** Draws each check as an arrow, and crosses out the empty squares around a mated king. */
function getCheckMarks(fen: string): LessonMarks {
  const color = getSideToMove(fen);
  const kingSquare = findKingSquare(fen, color);
  if (!kingSquare) {
    return {};
  }
  const placement = parsePlacement(fen);
  const isMate = getPositionStatus(fen) === 'checkmate';
  return {
    arrows: listAttackers(fen, kingSquare, getOppositeColor(color)).map((from) =>
      createThreatArrow({ from, to: kingSquare }),
    ),
    crossedSquares: isMate
      ? listAdjacentSquares(kingSquare).filter((square) => !placement.has(square))
      : [],
  };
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
  const berryPiles = [...parsePlacement(fen)]
    .filter(([square]) => valueSquares.includes(square))
    .map(([square, piece]) => ({ square, count: MATERIAL_VALUES[piece.type] }));
  return state.position.fen === fen ? { berryPiles } : {};
}

export function getLessonMarks(state: LessonState): LessonMarks {
  const marks = { ...getPositionMarks(state), ...getValueMarks(state) };
  const { answerAttacks } = getCurrentStep(state);
  if (state.phase === 'praising' && answerAttacks) {
    return {
      ...marks,
      arrows: answerAttacks.map(createThreatArrow),
      threatenedSquares: answerAttacks.map(({ to }) => to),
    };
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
