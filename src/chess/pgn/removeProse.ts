import { listInterpretations, parseCastling } from './moveNotation';
import type { Token } from './tokenize';

/** A sentence may mention a move; this many moves and move numbers in a row are movetext. */
const MIN_MOVETEXT_TOKEN_COUNT = 3;

function isWellFormedMove(moveText: string): boolean {
  return parseCastling(moveText) !== null || listInterpretations(moveText).length > 0;
}

/** A move-shaped token is prose when it opens a sentence: "h3 was better", "U8 champion". */
function isProse(token: Token, previousToken?: Token, nextToken?: Token): boolean {
  if (token.kind !== 'move') {
    return token.kind === 'word';
  }
  const precedesWord = nextToken?.kind === 'word' && !nextToken.startsLine;
  const isNumbered = previousToken?.kind === 'moveNumber';
  return precedesWord && !isNumbered && (token.startsLine || !isWellFormedMove(token.text));
}

/** A run is a maximal sequence of tokens with no prose in it. */
function splitIntoRuns(tokens: readonly Token[]): Token[][] {
  const runs: Token[][] = [[]];
  tokens.forEach((token, index) => {
    const currentRun = runs[runs.length - 1];
    if (!isProse(token, tokens[index - 1], tokens[index + 1])) {
      currentRun.push(token);
    } else if (currentRun.length > 0) {
      runs.push([]);
    }
  });
  return runs;
}

function listMoveNumbers(run: readonly Token[]): Token[] {
  return run.filter(({ kind }, index) => kind === 'moveNumber' && run[index + 1]?.kind === 'move');
}

function isMovetext(run: readonly Token[]): boolean {
  const moveCount = run.filter(
    ({ kind, text }) => kind === 'move' && isWellFormedMove(text),
  ).length;
  const moveNumbers = listMoveNumbers(run);
  return (
    moveCount + moveNumbers.length >= MIN_MOVETEXT_TOKEN_COUNT ||
    moveNumbers.some((token) => token.startsLine) ||
    (moveCount > 0 && run.some(({ kind }) => kind === 'result'))
  );
}

export function parseMoveNumber(token: Token): number {
  return Number.parseInt(token.text, 10);
}

/** Drops the end of an introduction, such as a date or a score, from the first run. */
function trimToFirstMove(run: Token[]): Token[] {
  const moveNumbers = listMoveNumbers(run);
  const firstToken =
    moveNumbers.find((token) => parseMoveNumber(token) === 1) ??
    run.find((token) => token.kind === 'move' || (token === moveNumbers[0] && token.startsLine));
  return firstToken ? run.slice(run.indexOf(firstToken)) : run;
}

/** Returns the tokens of the game without the sentences before, inside and after it. */
export function removeProse(tokens: readonly Token[]): Token[] {
  const runs = splitIntoRuns(tokens);
  const hasProse = runs[0].length < tokens.length;
  const gameRuns: Token[][] = [];
  let lastMoveNumber = 0;
  for (const run of hasProse ? runs.filter(isMovetext) : runs) {
    const moveNumbers = listMoveNumbers(run).map(parseMoveNumber);
    const quotesEarlierMove = moveNumbers.length > 0 && moveNumbers[0] < lastMoveNumber;
    if (!quotesEarlierMove) {
      gameRuns.push(gameRuns.length === 0 ? trimToFirstMove(run) : run);
      lastMoveNumber = moveNumbers.pop() ?? lastMoveNumber;
    }
  }
  return gameRuns.flat();
}
