import { listLegalMoves } from '../../src/chess/rules';
import type { Engine } from '../../src/engine/Engine';
import type { UciMove } from '../../src/types/chess';

export async function chooseBestMove(engine: Engine, fen: string): Promise<UciMove> {
  const result = await engine.searchPosition({ fen, maxDepth: 10, maxNodes: 10_000 });
  return result.principalVariation[0];
}

export async function chooseWorstMove(engine: Engine, fen: string): Promise<UciMove> {
  const moves = listLegalMoves(fen);
  const replies = await Promise.all(
    moves.map((move) => engine.searchPosition({ fen: move.fenAfter, maxDepth: 3 })),
  );
  const replyScores = replies.map((reply) => reply.scoreCp);
  return moves[replyScores.indexOf(Math.max(...replyScores))].uci;
}
