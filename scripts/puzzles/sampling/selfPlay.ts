import type { Position } from '../../../src/engine/Position';
import { formatFen, parseFen } from '../../../src/engine/positionFen';
import { playMoves } from '../../../src/games/answers/answerResults';
import { createSeededRandom } from '../../../src/random/random';
import { cachedEngine } from '../cachedEngine';
import { CLASSICAL_REPERTOIRE, playOpening } from './openingBook';

const GAME_COUNT = 120;
const BOOK_PLY_COUNT = 14;
const MAX_PLY_COUNT = 130;
const SEARCH_SETTINGS = { maxDepth: 3, maxNodes: 1500, noiseCp: 25 };

const gamesBySeed = new Map<number, Promise<Position[]>>();

async function playGame(seed: number): Promise<Position[]> {
  const repertoires = [CLASSICAL_REPERTOIRE, CLASSICAL_REPERTOIRE] as const;
  const fens = playOpening(repertoires, BOOK_PLY_COUNT, createSeededRandom(seed)).slice(-1);
  for (let ply = BOOK_PLY_COUNT; ply < MAX_PLY_COUNT; ply += 1) {
    const fen = fens[fens.length - 1];
    const noiseSeed = seed * MAX_PLY_COUNT + ply;
    const { bestMove } = await cachedEngine.searchPosition({ fen, ...SEARCH_SETTINGS, noiseSeed });
    if (!bestMove) {
      break;
    }
    fens.push(formatFen(playMoves(fen, [bestMove])));
  }
  return fens.map(parseFen);
}

/** Returns the positions after the opening of one engine game. `gameIndex` wraps at GAME_COUNT. */
export function getSelfPlayGame(gameIndex: number): Promise<Position[]> {
  const seed = gameIndex % GAME_COUNT;
  const game = gamesBySeed.get(seed) ?? playGame(seed);
  gamesBySeed.set(seed, game);
  return game;
}
