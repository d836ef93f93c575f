import { useState } from 'react';
import type { ScanResponse } from '../../../../contract/scan';
import { useServices } from '../../../context/ServicesContext';
import {
  applyReviewEdit,
  listConfirmedMoves,
  mergeDecodedMoves,
  type ReviewEdit,
} from '../../../scoresheet/reviewEdits';
import {
  createScanReview,
  findIndexToReview,
  type ScanReview,
} from '../../../scoresheet/scanReview';
import type { PreparedPhoto } from '../useScanScoresheet';

/** The review after one edit. */
interface Revision {
  review: ScanReview;
  selectedIndex: number;
  decodingStatus: 'idle' | 'pending' | 'failed';
}

export interface ReviewSession extends Revision {
  selectMove: (index: number) => void;
  applyEdit: (edit: ReviewEdit) => void;
  /** Null before the first edit. */
  undoEdit: (() => void) | null;
}

function createRevision(review: ScanReview, decodingStatus: 'idle' | 'failed' = 'idle'): Revision {
  return { review, selectedIndex: findIndexToReview(review), decodingStatus };
}

export function useScanReview({ jpeg }: PreparedPhoto, response: ScanResponse): ReviewSession {
  const { api } = useServices();
  const [[revision, ...earlierRevisions], setRevisions] = useState<Revision[]>(() => [
    createRevision(createScanReview(response)),
  ]);

  /** Updates the revision that requested the decoding, so a response after an undo is dropped. */
  async function decodeRemainingMoves(review: ScanReview, confirmedMoves: string[]): Promise<void> {
    const result = await api.scanScoresheet(jpeg, confirmedMoves);
    const decodedRevision =
      result.status === 'ok'
        ? createRevision(mergeDecodedMoves(review, confirmedMoves.length, result.value))
        : createRevision(review, 'failed');
    setRevisions((revisions) =>
      revisions.map((candidate) => (candidate.review === review ? decodedRevision : candidate)),
    );
  }

  function applyEdit(edit: ReviewEdit): void {
    const review = applyReviewEdit(revision.review, edit);
    const isApproval =
      edit.kind === 'replace' && edit.san === revision.review.moves[edit.index].legalMove?.san;
    const confirmedMoves = isApproval ? null : listConfirmedMoves(review, edit.index);
    const editedRevision: Revision = confirmedMoves
      ? { review, selectedIndex: edit.index, decodingStatus: 'pending' }
      : createRevision(review);
    setRevisions([editedRevision, revision, ...earlierRevisions]);
    if (confirmedMoves) {
      void decodeRemainingMoves(review, confirmedMoves);
    }
  }

  return {
    ...revision,
    selectMove: (selectedIndex) =>
      setRevisions([{ ...revision, selectedIndex }, ...earlierRevisions]),
    applyEdit,
    undoEdit: earlierRevisions.length > 0 ? () => setRevisions(earlierRevisions) : null,
  };
}
