import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parsePlacement } from '../../chess/fen';
import { MediaRow } from '../../components/parent/MediaRow';
import { ReportBoard } from '../../components/parent/ReportBoard';
import { useCardLayout } from '../../components/parent/useCardLayout';
import { selectGameEntry } from '../../store/historySlice';
import { useAppSelector } from '../../store/hooks';
import type { ReportExample } from '../../types/report';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { LegendItem } from './LegendItem';

interface ExampleCardProps {
  example: ReportExample;
  nickname: string;
}

const BOARD_WIDTH_RATIO = 0.58;

export function ExampleCard({ example, nickname }: ExampleCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { contentWidth, isStacked } = useCardLayout();
  const { exampleKind, childSquare, opponentSquare, gameId, stop } = example;
  const isGameSaved = useAppSelector((state) => selectGameEntry(state, gameId) !== undefined);

  const placement = parsePlacement(example.positionFen);
  const childPiece = childSquare && placement.get(childSquare);
  const opponentPiece = opponentSquare && placement.get(opponentSquare);
  const names = {
    nickname,
    childPiece: childPiece ? t(`board.pieces.${childPiece.type}`) : '',
    opponentPiece: opponentPiece ? t(`board.pieces.${opponentPiece.type}`) : '',
  };

  return (
    <Card>
      <MediaRow
        image={
          <View accessible role='img' aria-label={t('parent.report.position', names)}>
            <ReportBoard
              example={example}
              size={contentWidth * (isStacked ? 1 : BOARD_WIDTH_RATIO)}
            />
          </View>
        }
      >
        <Text variant='label'>
          {t('parent.report.day', { weekday: format(example.playedAt, 'EEEE') })}
        </Text>
        <Text variant='caption' color='textSecondary'>
          {t(`parent.report.examples.${exampleKind}.explanation`, names)}
        </Text>
      </MediaRow>
      {(childPiece || opponentPiece) && (
        <View style={styles.legend}>
          {childPiece && (
            <LegendItem piece={childPiece} label={t('parent.report.childPiece', names)} />
          )}
          {opponentPiece && (
            <LegendItem piece={opponentPiece} label={t('parent.report.opponentPiece', names)} />
          )}
        </View>
      )}
      {stop?.childSolved && (
        <Text variant='label' color='success'>
          {t('parent.report.solvedStop', names)}
        </Text>
      )}
      <View style={[styles.question, { backgroundColor: colors.surfaceInset }]}>
        <Text variant='caption' color='textSecondary'>
          {t('parent.report.ask', names)}
        </Text>
        <Text variant='label'>{t(`parent.report.examples.${exampleKind}.question`, names)}</Text>
      </View>
      {isGameSaved ? (
        <Button
          glyph='replay'
          label={t('parent.report.replay')}
          onPress={() => navigation.navigate('Replay', { gameId, stopId: stop?.id })}
        />
      ) : (
        <Text variant='caption' color='textSecondary' align='center'>
          {t('parent.report.deletedGame')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  question: { padding: SPACING.md, borderRadius: RADIUS.control },
});
