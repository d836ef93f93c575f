import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { PIECE_ART } from '../../assets/art/pieceArt';
import type { Color, PieceSymbol } from '../../types/chess';
import { useAnimation } from '../../ui/animations';
import { Card } from '../../ui/components/Card';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import type { Tone } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface PromotionChooserProps {
  color: Color;
  boardSize: number;
  /** Receives null after a tap outside the chooser. */
  onChoose: (promotion: PieceSymbol | null) => void;
}

const QUEEN_RATIO = 0.33;
const UNDERPROMOTION_RATIO = 0.19;

export function PromotionChooser({
  color,
  boardSize,
  onChoose,
}: PromotionChooserProps): ReactElement {
  const { t } = useTranslation();
  const fadeIn = useAnimation('fadeIn');

  function renderChoice(type: PieceSymbol, tone: Tone, sizeRatio: number): ReactElement {
    const Art = PIECE_ART[color][type];
    return (
      <RaisedPressable
        label={t('board.promoteTo', { piece: t(`board.pieces.${type}`) })}
        tone={tone}
        radius={RADIUS.card}
        onPress={() => onChoose(type)}
        style={styles.choice}
        faceStyle={styles.choiceFace}
      >
        <Art width={boardSize * sizeRatio} height={boardSize * sizeRatio} />
      </RaisedPressable>
    );
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.overlay, fadeIn]}>
      <Pressable
        role='button'
        aria-label={t('common.cancel')}
        onPress={() => onChoose(null)}
        style={StyleSheet.absoluteFill}
      />
      <Card style={styles.card} faceStyle={styles.cardFace}>
        {renderChoice('q', 'pink', QUEEN_RATIO)}
        <View style={styles.row}>
          {renderChoice('r', 'blue', UNDERPROMOTION_RATIO)}
          {renderChoice('b', 'purple', UNDERPROMOTION_RATIO)}
          {renderChoice('n', 'teal', UNDERPROMOTION_RATIO)}
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: SPACING.sm },
  card: { width: '84%' },
  cardFace: { padding: SPACING.md, gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  choice: { flexGrow: 1 },
  choiceFace: { paddingVertical: SPACING.xs },
});
