// Usage: npm run generate:puzzles -- [type...]
import { generatePuzzleFile } from './puzzles/generatePuzzleFile';
import { parsePuzzleTypes } from './puzzles/parsePuzzleTypes';

async function main(): Promise<void> {
  for (const type of parsePuzzleTypes(process.argv.slice(2))) {
    await generatePuzzleFile(type);
  }
}

void main();
