/** The deepest ply that a search visits, extensions and quiescence included. */
export const MAX_PLY = 96;

export const DRAW_SCORE_CP = 0;
/** A mate `n` plies away scores `MATE_SCORE_CP - n` for the winner. */
export const MATE_SCORE_CP = 100_000;
export const MIN_MATE_SCORE_CP = MATE_SCORE_CP - MAX_PLY;
export const INFINITE_SCORE_CP = MATE_SCORE_CP + 1;

/** Returns the plies until the side with `scoreCp` gives mate, or Infinity when it has no mate. */
export function countPliesToMate(scoreCp: number): number {
  return scoreCp >= MIN_MATE_SCORE_CP ? MATE_SCORE_CP - scoreCp : Infinity;
}

/** Converts the score of the position after a move into the score of that move for its player. */
export function convertReplyScore(replyScoreCp: number): number {
  const isMate = Math.abs(replyScoreCp) >= MIN_MATE_SCORE_CP;
  return (isMate ? Math.sign(replyScoreCp) : 0) - replyScoreCp;
}
