// Usage: npm run verify:puzzles -- [--stockfish path] [--depth plies] [--fix] [type...]
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { PUZZLES } from '../src/curriculum/puzzles';
import type { PuzzleType } from '../src/types/curriculum';
import { listDecisionPoints } from './puzzles/answerLines';
import { saveCorrections } from './puzzles/corrections';
import { generatePuzzleFile } from './puzzles/generatePuzzleFile';
import { parsePuzzleTypes } from './puzzles/parsePuzzleTypes';
import { isReviewable, reviewPuzzle } from './puzzles/verification/reviewPuzzle';
import { startStockfish, type Stockfish } from './puzzles/verification/stockfish';

async function reportDisagreements(stockfish: Stockfish, type: PuzzleType): Promise<void> {
  const puzzles = PUZZLES.filter((puzzle) => puzzle.type === type && isReviewable(puzzle));
  const disputedIds = new Set<string>();
  for (const puzzle of puzzles) {
    for await (const corrections of reviewPuzzle(stockfish, puzzle)) {
      corrections.forEach((correction) => console.log(puzzle.id, JSON.stringify(correction)));
      disputedIds.add(puzzle.id);
    }
  }
  const confirmedCount = puzzles.length - disputedIds.size;
  const points = puzzles.flatMap(listDecisionPoints);
  const moveCount = points.flatMap((point) => point.acceptedMoves).length;
  console.log(
    `${type}: ${confirmedCount} of ${puzzles.length} puzzles confirmed (${points.length} positions, ${moveCount} accepted moves)`,
  );
  if (disputedIds.size > 0) {
    process.exitCode = 1;
  }
}

async function regenerateWithCorrections(stockfish: Stockfish, type: PuzzleType): Promise<void> {
  // A correction changes the later positions of a puzzle, so the review stops at the first.
  await generatePuzzleFile(
    type,
    async (draft) => (await reviewPuzzle(stockfish, draft).next()).value ?? [],
  );
  await saveCorrections();
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      stockfish: { type: 'string', default: '/usr/games/stockfish' },
      depth: { type: 'string', default: '12' },
      fix: { type: 'boolean', default: false },
    },
  });
  const types = parsePuzzleTypes(positionals);
  const { depth } = z.object({ depth: z.coerce.number().int().positive() }).parse(values);
  const processType = values.fix ? regenerateWithCorrections : reportDisagreements;

  const stockfish = await startStockfish(values.stockfish, depth);
  for (const type of types) {
    await processType(stockfish, type);
  }
  stockfish.close();
}

void main();
