// Usage: npm run generate:puzzles -- [--record-games] [type...]
import { parseArgs } from 'node:util';
import { generatePuzzleFile } from './puzzles/generatePuzzleFile';
import { parsePuzzleTypes } from './puzzles/parsePuzzleTypes';
import { recordSelfPlayGames } from './puzzles/sampling/selfPlay';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'record-games': { type: 'boolean', default: false } },
  });
  const types = parsePuzzleTypes(positionals);
  if (values['record-games']) {
    await recordSelfPlayGames();
  }
  for (const type of types) {
    await generatePuzzleFile(type);
  }
}

void main();
