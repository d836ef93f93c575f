import { createStop } from '../../../dev/seed/builders';
import { buildLiveGame, STOP_EXAMPLES } from '../../../dev/seed/liveGames';
import { createBlockingEngine } from '../../../dev/testing/createBlockingEngine';
import { parsePlacement } from '../../chess/fen';
import { assessMoveRisk } from '../../coaching/assessMoveRisk';
import type { Square } from '../../types/chess';
import { annotateStop } from './annotateStop';

const engine = createBlockingEngine();

async function createAssessedStop(example: {
  startFen?: string;
  moves?: string;
  riskyMove: string;
}) {
  const { fen } = buildLiveGame(example);
  const risk = await assessMoveRisk(engine, fen, example.riskyMove);
  return createStop({ ...risk, fen, attemptedMove: example.riskyMove });
}

function formatPiece(fen: string, square: Square | null) {
  const piece = square && parsePlacement(fen).get(square);
  return piece && piece.color + piece.type;
}

test.each([
  ['movedIntoAttack', { moves: 'e2e4 e7e5 g1f3 b8c6', riskyMove: 'f3g5' }, 'wn', 'bq'],
  ['leftUnderAttack', { moves: 'e2e4 e7e5 d1h5 g7g6', riskyMove: 'a2a3' }, 'wq', 'bp'],
  ['losingExchange', { moves: 'e2e4 e7e5 d1h5 b8c6', riskyMove: 'h5e5' }, 'wq', 'bn'],
  ['mateThreat', STOP_EXAMPLES.mateThreat, 'wk', 'bq'],
  ['tacticalThreat', STOP_EXAMPLES.tacticalThreat, 'wr', 'bn'],
  ['promotionThreat', STOP_EXAMPLES.promotionThreat, null, 'bp'],
  ['missedCapture', STOP_EXAMPLES.missedCapture, 'wn', 'bq'],
  ['missedMate', STOP_EXAMPLES.missedMate, 'wr', 'bk'],
  ['stalemate', STOP_EXAMPLES.stalemate, 'wq', 'bk'],
])(
  'marks the pieces that explain a %s stop',
  async (expectedKind, example, expectedChildPiece, expectedOpponentPiece) => {
    const stop = await createAssessedStop(example);

    const { exampleKind, positionFen, childSquare, opponentSquare } = annotateStop(stop);

    expect(exampleKind).toBe(expectedKind);
    expect(formatPiece(positionFen, childSquare)).toEqual(expectedChildPiece);
    expect(formatPiece(positionFen, opponentSquare)).toEqual(expectedOpponentPiece);
  },
);

test('draws the reply of a fork before its attacks', async () => {
  const stop = await createAssessedStop(STOP_EXAMPLES.tacticalThreat);

  const { arrows } = annotateStop(stop);

  expect(arrows.map(({ from, to }) => from + to)).toEqual(['d4c2', 'c2e1', 'c2a1']);
});
