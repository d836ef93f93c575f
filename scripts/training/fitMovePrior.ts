import { readFileSync, writeFileSync } from 'node:fs';
import { readLabeledSheets } from '../../benchmarks/scan/labeledSheets';
import { MOVE_PRIOR_PATH } from '../../server/src/scan/modelPaths';
import { parseSanMoves } from '../../server/src/scan/parseSanMoves';
import {
  extractMoveFeatures,
  getWeightIndex,
  sumWeights,
  WEIGHT_COUNT,
} from '../../server/src/scan/search/moveFeatures';
import { calculateMean, sumValues } from '../../server/src/scan/statistics';
import { STANDARD_START_FEN } from '../../src/chess/fen';
import { parsePgnGame, splitPgnGames } from '../../src/chess/parsePgn';
import { matchMoves } from '../../src/chess/pgn/matchMoves';
import { NO_MOVE } from '../../src/engine/encoding';
import { generateLegalMoves } from '../../src/engine/legalMoves';
import { parseFen } from '../../src/engine/positionFen';
import { createSeededRandom, pickElement } from '../../src/random/random';

/** The feature categories of each legal move in a position, and the index of the played one. */
interface Example {
  options: number[][];
  playedIndex: number;
}

const EPOCH_COUNT = 8;
const INITIAL_LEARNING_RATE = 0.03;
const RANDOM_SEED = 1;

/** Converts cell labels to SAN, up to the first one that is illegal or ambiguous. */
function takeLegalMoves(labels: string[], fen = STANDARD_START_FEN): string[] {
  const matches = labels.length === 0 ? [] : matchMoves(fen, labels[0]);
  return matches.length === 1
    ? [matches[0].san, ...takeLegalMoves(labels.slice(1), matches[0].fenAfter)]
    : [];
}

function readGames(inputPath: string): string[][] {
  if (!inputPath.endsWith('.pgn')) {
    return readLabeledSheets(inputPath).map(({ moves }) => takeLegalMoves(moves));
  }
  return splitPgnGames(readFileSync(inputPath, 'utf8'))
    .map(parsePgnGame)
    .flatMap((game) => (game.status === 'ok' ? [game.moves] : []));
}

function listExamples(sanMoves: string[]): Example[] {
  const position = parseFen(STANDARD_START_FEN);
  return parseSanMoves(sanMoves).map((playedMove, ply, playedMoves) => {
    const previousMove = ply === 0 ? NO_MOVE : playedMoves[ply - 1];
    const moves = generateLegalMoves(position);
    const options = moves.map(
      (move) => extractMoveFeatures(position, move, previousMove).categories,
    );
    position.makeMove(playedMove);
    return { options, playedIndex: moves.indexOf(playedMove) };
  });
}

/** One step of gradient descent on the cross-entropy. Returns the loss before the step. */
function updateWeights(
  weights: Float32Array,
  { options, playedIndex }: Example,
  learningRate: number,
): number {
  const odds = options.map((categories) => Math.exp(sumWeights(weights, categories)));
  const total = sumValues(odds);
  options.forEach((categories, index) => {
    const error = Number(index === playedIndex) - odds[index] / total;
    for (const weightIndex of categories.map(getWeightIndex)) {
      weights[weightIndex] += learningRate * error;
    }
  });
  return -Math.log(odds[playedIndex] / total);
}

const inputPaths = process.argv.slice(2);
if (inputPaths.length === 0) {
  throw new Error('usage: fitMovePrior.ts <PGN file or sheet directory>...');
}
const examples = inputPaths.flatMap(readGames).flatMap(listExamples);
const random = createSeededRandom(RANDOM_SEED);
const weights = new Float32Array(WEIGHT_COUNT);
for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
  const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
  const losses = examples.map(() =>
    updateWeights(weights, pickElement(random, examples), learningRate),
  );
  console.log(
    `epoch ${epoch}: loss ${calculateMean(losses).toFixed(3)} on ${examples.length} moves`,
  );
}
writeFileSync(MOVE_PRIOR_PATH, weights);
