import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatMoveName } from '../../../i18n/formatMoveName';
import { listMoveStatuses, type ScanReview } from '../../../scoresheet/scanReview';
import { Card } from '../../../ui/components/Card';
import { Text } from '../../../ui/components/Text';
import { SIZE, SPACING } from '../../../ui/tokens';
import { MoveCell } from './MoveCell';

interface MoveTableProps {
  review: ScanReview;
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Adds a cell after the last move. */
  onAppend?: () => void;
}

const ROW_HEIGHT = SIZE.adultTarget + 6;

/** The moves in the two columns of a scoresheet. It scrolls to the selected move. */
export function MoveTable({
  review,
  selectedIndex,
  onSelect,
  onAppend,
}: MoveTableProps): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const pressedIndex = useRef<number>(null);
  // A phone cannot scroll until the content has been measured.
  const [contentHeight, setContentHeight] = useState(0);
  const statuses = listMoveStatuses(review);
  const rowCount = Math.ceil((statuses.length + (onAppend ? 1 : 0)) / 2);

  // A pressed cell is already visible, and must not move away under the finger.
  useEffect(() => {
    if (selectedIndex !== pressedIndex.current) {
      const previousRowIndex = Math.max(Math.floor(selectedIndex / 2) - 1, 0);
      scrollView.current?.scrollTo({ y: previousRowIndex * ROW_HEIGHT, animated: false });
    }
    pressedIndex.current = null;
  }, [selectedIndex, contentHeight]);

  function renderCell(index: number): ReactNode {
    const move = review.moves[index];
    if (!move) {
      return (
        index === statuses.length &&
        onAppend && (
          <MoveCell
            label={t('scan.review.addMove')}
            text={t('scan.review.add')}
            variant='empty'
            isSelected={false}
            onPress={onAppend}
          />
        )
      );
    }
    const moveText = move.legalMove?.san ?? move.text;
    return (
      <MoveCell
        label={t('scan.review.moveLabel', {
          moveName: formatMoveName(t, index + 1),
          moveText,
          status: t(`scan.review.statuses.${statuses[index]}`),
        })}
        text={moveText}
        variant={statuses[index]}
        isSelected={index === selectedIndex}
        onPress={() => {
          pressedIndex.current = index;
          onSelect(index);
        }}
      />
    );
  }

  return (
    <Card style={styles.card} faceStyle={styles.face}>
      <View aria-hidden style={styles.row}>
        <View style={styles.moveNumber} />
        <Text variant='caption' color='textSecondary' style={styles.columnTitle}>
          {t('importGame.sides.w')}
        </Text>
        <Text variant='caption' color='textSecondary' style={styles.columnTitle}>
          {t('importGame.sides.b')}
        </Text>
      </View>
      <ScrollView
        ref={scrollView}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={[styles.row, styles.moveRow]}>
            <Text
              aria-hidden
              variant='label'
              color='textSecondary'
              align='center'
              maxFontSizeMultiplier={1.2}
              style={styles.moveNumber}
            >
              {rowIndex + 1}
            </Text>
            <View style={styles.column}>{renderCell(rowIndex * 2)}</View>
            <View style={styles.column}>{renderCell(rowIndex * 2 + 1)}</View>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 3 * ROW_HEIGHT },
  face: { gap: SPACING.xs, padding: SPACING.sm, paddingRight: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  moveRow: { height: ROW_HEIGHT },
  moveNumber: { width: 36 },
  column: { flex: 1 },
  columnTitle: { flex: 1, paddingLeft: SPACING.md },
});
