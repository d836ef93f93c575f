import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyMove } from '../../../chess/rules';
import { PlayableBoard } from '../../../components/board/PlayableBoard';
import { ParentScreenLayout } from '../../../components/layout/ParentScreenLayout';
import { getFixedLine } from '../../../curriculum/speechLines';
import { useSafeAreaSize } from '../../../hooks/useSafeAreaSize';
import { formatMoveName } from '../../../i18n/formatMoveName';
import type { ReviewEdit } from '../../../scoresheet/reviewEdits';
import { getLastKnownFen, type ScanReview } from '../../../scoresheet/scanReview';
import { suggestMoves } from '../../../scoresheet/suggestMoves';
import { ListCard } from '../../../ui/components/ListCard';
import { ListRow } from '../../../ui/components/ListRow';
import { Text } from '../../../ui/components/Text';
import { useColors } from '../../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../../ui/tokens';
import { describeMove } from './describeMove';
import { ListEditRows } from './ListEditRows';
import { TypedMoveField } from './TypedMoveField';

export interface EditTarget {
  kind: 'replace' | 'insert';
  index: number;
}

interface MoveEditorProps {
  review: ScanReview;
  target: EditTarget;
  handwrittenCell: ReactNode;
  onEdit: (edit: ReviewEdit) => void;
  onInsert: () => void;
  onBack: () => void;
}

const FRAME_WIDTH = 4;
const MAX_BOARD_HEIGHT_FRACTION = 0.42;

/** Takes one move from the board, the suggestions or the keyboard. */
export function MoveEditor({
  review,
  target,
  handwrittenCell,
  onEdit,
  onInsert,
  onBack,
}: MoveEditorProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = useSafeAreaSize();
  const [boardMessage, setBoardMessage] = useState<string | null>(null);
  const fen = getLastKnownFen(review, target.index);
  const replacedMove = target.kind === 'replace' ? review.moves[target.index] : null;
  const suggestions = useMemo(
    () => (replacedMove ? suggestMoves(fen, replacedMove) : []),
    [fen, replacedMove],
  );
  const boardSize = Math.min(
    Math.min(width, SIZE.maxContentWidth) - 2 * (SPACING.screenMargin + FRAME_WIDTH),
    height * MAX_BOARD_HEIGHT_FRACTION,
  );
  const submitMove = (san: string): void => onEdit({ ...target, san });

  return (
    <ParentScreenLayout
      title={formatMoveName(t, target.index + 1)}
      onBack={onBack}
      footer={<TypedMoveField fen={fen} onSubmit={submitMove} />}
    >
      {handwrittenCell}
      <View style={[styles.boardFrame, { borderColor: colors.boardFrame }]}>
        <PlayableBoard
          fen={fen}
          size={boardSize}
          marks={{ arrows: suggestions.map(({ from, to }) => ({ from, to, kind: 'suggestion' })) }}
          inputMode='move'
          onMove={(move) => submitMove(applyMove(fen, move).san)}
          onSpeak={([lineId]) => setBoardMessage(getFixedLine(lineId).text)}
        />
      </View>
      <Text aria-live='polite' variant='caption' color='textSecondary' align='center'>
        {boardMessage ?? t(replacedMove ? 'scan.editor.boardHint' : 'scan.editor.insertHint')}
      </Text>
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((move) => (
            <ListRow
              key={move.uci}
              glyph='next'
              tone='teal'
              title={describeMove(t, move)}
              description={t('scan.editor.writtenAs', { san: move.san })}
              onPress={() => submitMove(move.san)}
            />
          ))}
        </ListCard>
      )}
      {replacedMove && (
        <ListEditRows review={review} index={target.index} onEdit={onEdit} onInsert={onInsert} />
      )}
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  boardFrame: {
    alignSelf: 'center',
    borderWidth: FRAME_WIDTH,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
});
