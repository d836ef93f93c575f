import { parseMoveNumber, removeProse } from './removeProse';
import { parseResult, type PgnResult } from './result';
import { type Token, tokenizeMainLine } from './tokenize';

export interface WrittenMove {
  text: string;
  /** True when the number before this move disagrees with the count of earlier moves. */
  isMisnumbered: boolean;
}

/** `ply` is 1-based. */
export function getMoveNumber(ply: number): number {
  return Math.ceil(ply / 2);
}

function matchesPly(moveNumberToken: Token, ply: number): boolean {
  const announcesBlack = /\. *\./.test(moveNumberToken.text);
  return (
    parseMoveNumber(moveNumberToken) === getMoveNumber(ply) && (!announcesBlack || ply % 2 === 0)
  );
}

/** Lists the moves up to the result, without checking that they are legal. */
export function readMainLine(movetext: string): { moves: WrittenMove[]; result: PgnResult } {
  const tokens = removeProse(tokenizeMainLine(movetext));
  const moves: WrittenMove[] = [];
  for (const [index, { kind, text }] of tokens.entries()) {
    if (kind === 'result') {
      return { moves, result: parseResult(text) };
    }
    if (kind === 'move') {
      const previousToken = tokens[index - 1];
      const isNumbered = previousToken?.kind === 'moveNumber';
      moves.push({
        text,
        isMisnumbered: isNumbered && !matchesPly(previousToken, moves.length + 1),
      });
    }
  }
  return { moves, result: '*' };
}
