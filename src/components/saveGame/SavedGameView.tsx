import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMoveNumber } from '../../chess/pgn/mainLine';
import { parseStoredPgn } from '../../chess/storedPgn';
import { useAppSelector } from '../../store/hooks';
import { selectActiveProfile } from '../../store/profilesSlice';
import type { SaveOutcome } from '../../store/saveExternalGame';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';
import { BoardThumbnail } from '../board/BoardThumbnail';
import { ProfileCoach } from '../coach/ProfileCoach';
import { ParentScreenLayout } from '../layout/ParentScreenLayout';
import { SceneryCard } from '../layout/SceneryCard';

interface SavedGameViewProps {
  title: string;
  outcome: SaveOutcome;
  restartLabel: string;
  onRestart: () => void;
}

const THUMBNAIL_SIZE = 112;

/** The last step of an import or a scan, which offers the replay. */
export function SavedGameView({
  title,
  outcome: { game, isDuplicate },
  restartLabel,
  onRestart,
}: SavedGameViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname } = useAppSelector(selectActiveProfile);
  const { finalFen, sanMoves } = parseStoredPgn(game.pgn);

  /** The child takes over here, so leaving the replay leads to Home rather than to the gate. */
  function openReplay(): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Replay', params: { gameId: game.id } }],
    });
  }

  return (
    <ParentScreenLayout
      title={title}
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Button glyph='replay' label={t('importGame.saved.replay')} onPress={openReplay} />
          <Button tone='surface' label={restartLabel} onPress={onRestart} />
        </>
      }
    >
      <SceneryCard>
        {(height) => (
          <ProfileCoach pose={isDuplicate ? 'encouraging' : 'cheering'} maxHeight={height} />
        )}
      </SceneryCard>
      <Card faceStyle={styles.card}>
        <BoardThumbnail fen={finalFen} size={THUMBNAIL_SIZE} orientation={game.childColor} />
        <View style={styles.text}>
          <Text role='alert' variant='title'>
            {t(isDuplicate ? 'importGame.saved.duplicateTitle' : 'importGame.saved.title')}
          </Text>
          <Text>
            {t('importGame.saved.description', {
              nickname,
              side: t(`importGame.sides.${game.childColor}`),
              moveCount: t('importGame.moveCount', { count: getMoveNumber(sanMoves.length) }),
            })}
          </Text>
          <Text variant='caption' color='textSecondary'>
            {t('importGame.saved.hint', { nickname })}
          </Text>
        </View>
      </Card>
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xs },
});
