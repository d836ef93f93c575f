import { getOrCreate } from '../getOrCreate';
import { createTextScorer } from '../recognition/createTextScorer';
import { MOVE_PATTERN } from '../recognition/findMoveTokens';
import { decodeCharacters, joinCharacters } from '../recognition/frames';
import type { CellReading } from '../recognition/readCells';
import { calculateMean, findMaximum } from '../statistics';
import { listSpellings, type Spelling, type WrittenMove } from './listSpellings';

/** What the search knows about a cell. Scores are natural logarithms of probabilities. */
export interface ScoredCell {
  /** The likeliest text, whether legal or not. */
  text: string;
  /** `text` is legible and has the form of a move. */
  resemblesMove: boolean;
  /** The score for a cell that holds no move of the game. */
  skipScore: number;
  scoreMove: (move: WrittenMove) => number;
}

/** Any move has this probability in any written cell, so that the search can pass an illegible one. */
export const ILLEGIBLE_PROBABILITY = 1e-5;
const MOVE_LEFT_BLANK_PROBABILITY = 0.005;
const STRAY_MOVE_PROBABILITY = 3e-5;
const STRAY_TEXT_PROBABILITY = 0.001;
const MIN_LEGIBLE_PROBABILITY = 0.3;
const WHOLE_MOVE_PATTERN = new RegExp(`^\\d*(${MOVE_PATTERN.source})(=?[QRBN])?[+#]?$`);
const NON_MOVE_TEXTS = ['', '1-O', 'O-1'];

function getMoveKey({ move, givesCheck, isAmbiguous }: WrittenMove): number {
  return (move << 2) | (givesCheck ? 0b10 : 0) | (isAmbiguous ? 0b01 : 0);
}

function scoreCell(reading: CellReading, spellingsByMove: Map<number, Spelling[]>): ScoredCell {
  const scorers = reading.map(createTextScorer);
  const scoreText = (text: string): number => calculateMean(scorers.map((score) => score(text)));
  const text = findMaximum(reading.map(decodeCharacters).map(joinCharacters), scoreText);
  const resemblesMove = WHOLE_MOVE_PATTERN.test(text) && scoreText(text) >= MIN_LEGIBLE_PROBABILITY;
  const strayProbability = resemblesMove ? STRAY_MOVE_PROBABILITY : STRAY_TEXT_PROBABILITY;
  const minMoveProbability = ILLEGIBLE_PROBABILITY + MOVE_LEFT_BLANK_PROBABILITY * scoreText('');
  const scoresByMove = new Map<number, number>();

  function calculateMoveScore(move: WrittenMove): number {
    const key = getMoveKey(move);
    let probability = minMoveProbability;
    for (const [spelling, frequency] of getOrCreate(spellingsByMove, key, () =>
      listSpellings(move),
    )) {
      probability += frequency * scoreText(spelling);
    }
    scoresByMove.set(key, Math.log(probability));
    return Math.log(probability);
  }

  return {
    text,
    resemblesMove,
    skipScore: Math.log(Math.max(strayProbability, ...NON_MOVE_TEXTS.map(scoreText))),
    scoreMove: (move) => scoresByMove.get(getMoveKey(move)) ?? calculateMoveScore(move),
  };
}

export function scoreCells(readings: CellReading[]): ScoredCell[] {
  const spellingsByMove = new Map<number, Spelling[]>();
  return readings.map((reading) => scoreCell(reading, spellingsByMove));
}
