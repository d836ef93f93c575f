import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PLY_COUNT, type MoveRejection } from '../../chess/parsePgn';
import type { AppliedMove } from '../../chess/rules';
import { formatMoveName } from '../../i18n/formatMoveName';
import { Notice } from '../../ui/components/Notice';
import type { ImportError } from './importSteps';

interface ImportErrorNoticeProps {
  error: ImportError;
}

function classifyRejection({
  moveText,
  candidates,
}: MoveRejection): 'missingMove' | 'ambiguousMove' | 'illegalMove' {
  if (moveText === null) {
    return 'missingMove';
  }
  return candidates.length > 0 ? 'ambiguousMove' : 'illegalMove';
}

/** Coordinates have one meaning in any letter case, which SAN does not. */
function formatCoordinates({ from, to, promotion }: AppliedMove): string {
  return `${from}-${to}${promotion ? `=${promotion.toUpperCase()}` : ''}`;
}

export function ImportErrorNotice({ error }: ImportErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isMoveRejection = error.reason === 'illegalMove';
  const key = isMoveRejection ? classifyRejection(error) : error.reason;
  const values = isMoveRejection
    ? {
        moveName: formatMoveName(t, error.ply),
        moveText: error.moveText,
        candidates: error.candidates.map(formatCoordinates).join(', '),
      }
    : { maxMoveCount: MAX_PLY_COUNT / 2 };

  return (
    <Notice
      glyph={key === 'unavailable' ? 'offline' : 'warning'}
      title={t(`importGame.errors.${key}.title`, values)}
      message={t(`importGame.errors.${key}.message`, values)}
    />
  );
}
