import type { Color } from '../types/chess';
import type { GameResult } from '../types/game';
import { STANDARD_START_FEN } from './fen';

/** The content of `Game.pgn`. White moves first in `startFen`. */
export interface StoredPgn {
  startFen: string;
  /** Stored so that a list can draw each game's board without replaying its moves. */
  finalFen: string;
  sanMoves: string[];
}

function formatResultToken(result: GameResult, childColor: Color): string {
  if (result === 'unfinished') {
    return '*';
  }
  if (result === 'draw') {
    return '1/2-1/2';
  }
  return (result === 'win') === (childColor === 'w') ? '1-0' : '0-1';
}

/** Writes standard PGN that holds no player names. */
export function formatStoredPgn(
  { startFen, finalFen, sanMoves }: StoredPgn,
  result: GameResult,
  childColor: Color,
): string {
  const resultToken = formatResultToken(result, childColor);
  const setupTags = startFen === STANDARD_START_FEN ? [] : ['[SetUp "1"]', `[FEN "${startFen}"]`];
  const tags = [`[Result "${resultToken}"]`, ...setupTags, `[CurrentPosition "${finalFen}"]`];
  const numberedMoves = sanMoves.map((san, index) =>
    index % 2 === 0 ? `${index / 2 + 1}. ${san}` : san,
  );
  return `${tags.join('\n')}\n\n${[...numberedMoves, resultToken].join(' ')}`;
}

/** Reads the output of `formatStoredPgn` without replaying it. Other PGN needs `parsePgnGame`. */
export function parseStoredPgn(pgn: string): StoredPgn {
  const [tags, movetext] = pgn.split('\n\n');
  const startFen = /\[FEN "(.+)"\]/.exec(tags)?.[1] ?? STANDARD_START_FEN;
  const finalFen = /\[CurrentPosition "(.+)"\]/.exec(tags)?.[1] ?? startFen;
  return {
    startFen,
    finalFen,
    sanMoves: movetext.split(' ').filter((token) => /^[a-z]/i.test(token)),
  };
}
