import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createPositionAfterMoves } from '../../../src/engine/moveSequences';
import type { Position } from '../../../src/engine/Position';
import { formatFen, parseFen } from '../../../src/engine/positionFen';
import { createSeededRandom } from '../../../src/random/random';
import type { UciMove } from '../../../src/types/chess';
import { cachedEngine } from '../cachedEngine';
import { CLASSICAL_REPERTOIRE, playOpening } from './openingBook';

/**
 * One game a line: the FEN after the opening, a semicolon and the moves. The games are committed,
 * so that tuning the engine does not replace every puzzle.
 */
const GAMES_PATH = path.join(__dirname, 'selfPlayGames.txt');
const GAME_COUNT = 200;
const BOOK_PLY_COUNT = 14;
const MAX_PLY_COUNT = 116;
const SEARCH_SETTINGS = { maxDepth: 3, maxNodes: 1500, noiseCp: 25 };

const positionsByGameIndex = new Map<number, Position[]>();

async function playGame(seed: number): Promise<string> {
  const repertoires = [CLASSICAL_REPERTOIRE, CLASSICAL_REPERTOIRE] as const;
  const [startFen] = playOpening(repertoires, BOOK_PLY_COUNT, createSeededRandom(seed)).slice(-1);
  const moves: UciMove[] = [];
  let fen = startFen;
  while (moves.length < MAX_PLY_COUNT) {
    const noiseSeed = seed * MAX_PLY_COUNT + moves.length;
    const { bestMove } = await cachedEngine.searchPosition({ fen, ...SEARCH_SETTINGS, noiseSeed });
    if (!bestMove) {
      break;
    }
    moves.push(bestMove);
    fen = formatFen(createPositionAfterMoves(fen, [bestMove]));
  }
  return `${startFen};${moves.join(' ')}`;
}

export async function recordSelfPlayGames(): Promise<void> {
  const games = await Promise.all(Array.from({ length: GAME_COUNT }, (_, seed) => playGame(seed)));
  writeFileSync(GAMES_PATH, `${games.join('\n')}\n`);
}

function readGame(gameIndex: number): Position[] {
  const [startFen, moves] = readFileSync(GAMES_PATH, 'utf8').split('\n')[gameIndex].split(';');
  const positions = [parseFen(startFen)];
  for (const move of moves.trim().split(' ')) {
    positions.push(createPositionAfterMoves(formatFen(positions[positions.length - 1]), [move]));
  }
  return positions;
}

/** Returns the positions of one recorded game. Any non-negative `seed` selects a game. */
export function getSelfPlayGame(seed: number): readonly Position[] {
  const gameIndex = seed % GAME_COUNT;
  const positions = positionsByGameIndex.get(gameIndex) ?? readGame(gameIndex);
  positionsByGameIndex.set(gameIndex, positions);
  return positions;
}
