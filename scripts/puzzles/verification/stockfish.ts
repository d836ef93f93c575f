import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { MATE_SCORE_CP } from '../../../src/engine/scores';
import type { UciMove } from '../../../src/types/chess';
import type { DecisionPoint } from '../answerLines';

/** Positions after the first outnumber the puzzles, so they get a shallower search. */
const LATER_DEPTH_REDUCTION = 3;
const INFO_PATTERN = / multipv (\d+) score (cp|mate) (-?\d+) .* pv (\S+)/;

interface ScoredMove {
  move: UciMove;
  /** For the side to move. A mate scores like the bundled engine's. */
  scoreCp: number;
}

export interface Stockfish {
  /** Returns the best `lineCount` of `moves`, the best first. The result is deterministic. */
  scoreMoves(
    point: DecisionPoint,
    moves: readonly UciMove[],
    lineCount: number,
  ): Promise<ScoredMove[]>;
  close(): void;
}

function convertMateScore(moveCount: number): number {
  return moveCount > 0 ? MATE_SCORE_CP - (2 * moveCount - 1) : -MATE_SCORE_CP - 2 * moveCount;
}

/** Rejects when `executablePath` cannot be started. */
export async function startStockfish(executablePath: string, depth: number): Promise<Stockfish> {
  const child = spawn(executablePath);
  await once(child, 'spawn');
  const outputLines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  const resultsByCommands = new Map<string, ScoredMove[]>();

  async function runSearch(commands: string): Promise<ScoredMove[]> {
    child.stdin.write(`${commands}\n`);
    const scoredMoves: ScoredMove[] = [];
    for (let line = await outputLines.next(); !line.done; line = await outputLines.next()) {
      if (line.value.startsWith('bestmove')) {
        return scoredMoves;
      }
      const [, lineNumber, unit, score, move] = INFO_PATTERN.exec(line.value) ?? [];
      if (move) {
        const scoreCp = unit === 'mate' ? convertMateScore(Number(score)) : Number(score);
        scoredMoves[Number(lineNumber) - 1] = { move, scoreCp };
      }
    }
    throw new Error(`${executablePath} exited during a search`);
  }

  return {
    async scoreMoves({ fen, previousMoves }, moves, lineCount) {
      if (moves.length === 0) {
        return [];
      }
      const pointDepth =
        previousMoves.length > 0 ? Math.max(1, depth - LATER_DEPTH_REDUCTION) : depth;
      const commands = [
        'ucinewgame',
        `setoption name MultiPV value ${lineCount}`,
        `position fen ${fen}`,
        `go depth ${pointDepth} searchmoves ${moves.join(' ')}`,
      ].join('\n');
      const result = resultsByCommands.get(commands) ?? (await runSearch(commands));
      resultsByCommands.set(commands, result);
      return result;
    },
    close() {
      child.stdin.end('quit\n');
    },
  };
}
