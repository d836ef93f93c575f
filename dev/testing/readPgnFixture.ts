import { readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../src/chess/pgn/fixtures');

export function readPgnFixture(fileName: string): string {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}
