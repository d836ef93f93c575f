import { setSideToMove } from '../../chess/fen';
import { loadPosition } from '../../chess/rules';
import type { Square, SquarePair } from '../../types/chess';

/**
 * Returns the first move of a shortest route of the white piece on `from` to any of
 * `targetSquares`, by breadth-first search. No other piece moves.
 */
export function findRouteMove(
  fen: string,
  from: Square,
  targetSquares: readonly Square[],
): SquarePair {
  const routes = new Map<Square, { fen: string; firstDestination?: Square }>([[from, { fen }]]);
  for (const [square, route] of routes) {
    for (const { to, after } of loadPosition(route.fen).moves({ square, verbose: true })) {
      const firstDestination = route.firstDestination ?? to;
      if (targetSquares.includes(to)) {
        return { from, to: firstDestination };
      }
      if (!routes.has(to)) {
        routes.set(to, { fen: setSideToMove(after, 'w'), firstDestination });
      }
    }
  }
  throw new RangeError(
    `the piece on ${from} cannot reach targetSquares ${targetSquares.join()} in ${fen}`,
  );
}
