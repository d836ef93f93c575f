import type { TeachingMove } from '../../../contract/coachLine';
import { getSideToMove, setSideToMove } from '../../../src/chess/fen';
import { getOppositeColor } from '../../../src/chess/pieces';
import { findCheckedKing, type PositionStatus } from '../../../src/chess/rules';
import { deriveMoveFacts, type MoveFacts } from '../../../src/coaching/replay/moveFacts';
import { getBigIdea } from '../../../src/curriculum/bigIdeas';
import { SPOKEN_PIECE_NAMES } from '../../../src/curriculum/coachVocabulary';
import { RequestError } from '../RequestError';
import type { MoveSummary } from './LanguageModel';

const STATUS_FACTS: Record<PositionStatus, string[]> = {
  normal: [],
  check: ['Their king is in check.'],
  checkmate: ['That is checkmate.'],
  stalemate: ['The game is a draw.'],
};

function deriveRequestedFacts({ fen, move }: TeachingMove): MoveFacts {
  if (findCheckedKing(setSideToMove(fen, getOppositeColor(getSideToMove(fen))))) {
    throw new RequestError('invalidRequest', `the side not to move is in check in fen ${fen}`);
  }
  try {
    return deriveMoveFacts(fen, move);
  } catch {
    throw new RequestError('invalidRequest', `move ${move} is not legal in fen ${fen}`);
  }
}

function describeAction({ piece, captured, promotion, isCastling }: MoveFacts): string {
  if (isCastling) {
    return 'Your king castles.';
  }
  if (promotion) {
    return `Your pawn becomes a ${SPOKEN_PIECE_NAMES[promotion]}.`;
  }
  return captured
    ? `Your ${SPOKEN_PIECE_NAMES[piece]} takes their ${SPOKEN_PIECE_NAMES[captured]}.`
    : `Your ${SPOKEN_PIECE_NAMES[piece]} moves.`;
}

function summarizeMove(
  teachingMove: TeachingMove,
  describeEffects: (facts: MoveFacts) => string[],
): MoveSummary {
  const facts = deriveRequestedFacts(teachingMove);
  const effects = facts.statusAfter === 'checkmate' ? [] : describeEffects(facts);
  return {
    facts: [describeAction(facts), ...STATUS_FACTS[facts.statusAfter], ...new Set(effects)],
    bigIdeaTitle: getBigIdea(teachingMove.bigIdeaId).title,
  };
}

/** States what the move gains. Throws a RequestError when it is illegal. */
export function summarizeBestMove(bestMove: TeachingMove): MoveSummary {
  return summarizeMove(bestMove, ({ savedPieces, attackedPieces }) => [
    ...savedPieces.map((piece) => `Now your ${SPOKEN_PIECE_NAMES[piece]} is safe.`),
    ...attackedPieces.map((piece) => `Now their ${SPOKEN_PIECE_NAMES[piece]} is in danger.`),
  ]);
}

/** States what the move risks. Throws a RequestError when it is illegal. */
export function summarizeMistake(mistake: TeachingMove): MoveSummary {
  return summarizeMove(mistake, ({ endangeredPieces }) =>
    endangeredPieces.map((piece) => `Now your ${SPOKEN_PIECE_NAMES[piece]} is in danger.`),
  );
}
