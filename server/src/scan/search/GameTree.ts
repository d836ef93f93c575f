import { STANDARD_START_FEN } from '../../../../src/chess/fen';
import { type EncodedMove, NO_MOVE } from '../../../../src/engine/encoding';
import { parseFen } from '../../../../src/engine/positionFen';
import { type CandidateMove, listCandidateMoves } from './listCandidateMoves';

/** A sequence of legal moves from the start position. */
export interface GameNode {
  parent: GameNode | null;
  move: EncodedMove;
  plyCount: number;
}

export function appendMove(parent: GameNode, move: EncodedMove): GameNode {
  return { parent, move, plyCount: parent.plyCount + 1 };
}

/** Answers questions about many similar games by moving one engine position between them. */
export class GameTree {
  readonly root: GameNode = { parent: null, move: NO_MOVE, plyCount: 0 };
  private readonly position = parseFen(STANDARD_START_FEN);
  private current = this.root;

  listMoves(node: GameNode): CandidateMove[] {
    this.visitNode(node);
    return listCandidateMoves(this.position, node.move);
  }

  getPositionHash(node: GameNode): number {
    this.visitNode(node);
    return this.position.board.verificationHash ^ this.position.getStateHash();
  }

  /** Takes moves back to the common ancestor, then plays forward to `target`. */
  private visitNode(target: GameNode): void {
    while (
      this.current !== target &&
      this.current.parent &&
      this.current.plyCount >= target.plyCount
    ) {
      this.position.unmakeMove();
      this.current = this.current.parent;
    }
    if (this.current !== target && target.parent) {
      this.visitNode(target.parent);
      this.position.makeMove(target.move);
      this.current = target;
    }
  }
}
