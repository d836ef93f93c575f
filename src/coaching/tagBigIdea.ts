import { getSideToMove } from '../chess/fen';
import { hasBareKing } from '../chess/kingRegion';
import { getOppositeColor } from '../chess/pieces';
import { isCapture } from '../engine/captures';
import { getMovedType, QUEEN } from '../engine/encoding';
import { parseLegalMove } from '../engine/legalMoves';
import { parseFen } from '../engine/positionFen';
import { evaluateExchange } from '../engine/staticExchange';
import type { UciMove } from '../types/chess';
import type { BigIdeaId } from '../types/curriculum';
import type { MoveRisk, StopKind } from '../types/game';
import { isMissedOpportunity } from './isMissedOpportunity';
import { isIgnoredThreat } from './risk/isIgnoredThreat';

const FIRST_MIDDLEGAME_MOVE_NUMBER = 10;

const GENERAL_IDEA_BY_KIND: Record<StopKind, BigIdeaId> = {
  hangingPiece: 'hangingPiece',
  mateThreat: 'kingSafety',
  tacticalThreat: 'doubleAttack',
  promotionThreat: 'opponentThreat',
  missedCapture: 'undefendedCapture',
  missedMate: 'checkingMoves',
  stalemate: 'kingRestriction',
};

const IDEAS_BY_SPECIFICITY: BigIdeaId[] = [
  'kingSafety',
  'checkingMoves',
  'kingRestriction',
  'candidateMoves',
  'doubleAttack',
  'exchangeValue',
  'opponentThreat',
  'undefendedCapture',
  'development',
  'hangingPiece',
];

interface StoppedMove {
  /** The position before `move`. */
  fen: string;
  move: UciMove;
  risk: MoveRisk;
  /** The opponent's move that led to `fen`. */
  previousMove: UciMove | null;
  currentBigIdeaId: BigIdeaId;
}

function listApplicableIdeas({ fen, move: uciMove, risk, previousMove }: StoppedMove): BigIdeaId[] {
  const position = parseFen(fen);
  const move = parseLegalMove(position, uciMove);
  const exchangeCp = evaluateExchange(position, move);
  const losesPiece = risk.kind === 'hangingPiece' || risk.kind === 'tacticalThreat';
  const missesWin = isMissedOpportunity(risk.kind);
  const isApplicable: Partial<Record<BigIdeaId, boolean>> = {
    opponentThreat: previousMove !== null && isIgnoredThreat(fen, risk, previousMove),
    exchangeValue: losesPiece && isCapture(move) && exchangeCp < 0,
    kingRestriction: losesPiece && hasBareKing(fen, getOppositeColor(getSideToMove(fen))),
    development:
      getMovedType(move) === QUEEN && position.fullmoveNumber < FIRST_MIDDLEGAME_MOVE_NUMBER,
    candidateMoves: missesWin && exchangeCp > 0,
  };
  return IDEAS_BY_SPECIFICITY.filter(
    (id) => id === GENERAL_IDEA_BY_KIND[risk.kind] || isApplicable[id],
  );
}

/** Returns the current Big Idea when it fits the stop, and otherwise the most specific that does. */
export function tagBigIdea(stoppedMove: StoppedMove): BigIdeaId {
  const applicableIdeas = listApplicableIdeas(stoppedMove);
  return applicableIdeas.find((id) => id === stoppedMove.currentBigIdeaId) ?? applicableIdeas[0];
}
