import { applyMove, type AppliedMove } from '../../chess/rules';
import type { UciMove } from '../../types/chess';
import type {
  GameOutcome,
  GoodThinking,
  LiveGame,
  PlayedMove,
  SpecialRule,
} from '../../types/liveGame';
import { findGameOutcome } from './findGameOutcome';

function findSpecialRule(move: AppliedMove, outcome: GameOutcome | null): SpecialRule | undefined {
  if (outcome?.ending === 'stalemate') {
    return 'stalemate';
  }
  if (move.isEnPassant) {
    return 'enPassant';
  }
  return move.isCastling ? 'castling' : undefined;
}

/** Plays `uci` for the side to move, then passes the turn or ends the game. */
export function commitMove(game: LiveGame, uci: UciMove, goodThinking?: GoodThinking): LiveGame {
  const move = applyMove(game.fen, uci);
  const playedMove: PlayedMove = { uci, san: move.san, captured: move.captured, goodThinking };
  const outcome = findGameOutcome({
    ...game,
    fen: move.fenAfter,
    moves: [...game.moves, playedMove],
  });
  const specialRule = findSpecialRule(move, outcome);
  const introducedRule =
    specialRule && !game.explainedRules.includes(specialRule) ? specialRule : undefined;
  const nextPhase = move.color === 'w' ? 'awaitingOpponent' : 'awaitingMove';
  return {
    ...game,
    fen: move.fenAfter,
    moves: [...game.moves, { ...playedMove, introducedRule }],
    explainedRules: introducedRule ? [...game.explainedRules, introducedRule] : game.explainedRules,
    turn: outcome ? { phase: 'finished', outcome } : { phase: nextPhase },
  };
}
