import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BoardThumbnail } from '../../components/board/BoardThumbnail';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { OpponentPortrait } from '../../components/OpponentPortrait';
import { selectActiveLiveGame } from '../../store/activeProfileSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { applyLiveGameEvent } from '../../store/liveGameThunks';
import { selectActiveProfile } from '../../store/profilesSlice';
import type { ScreenProps } from '../../types/navigation';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { MeasuredView } from '../../ui/components/MeasuredView';
import { Text } from '../../ui/components/Text';

const OPPONENT_HEIGHT_FRACTION = 0.24;

export function ResignScreen({ navigation }: ScreenProps<'Resign'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { nickname } = useAppSelector(selectActiveProfile);
  const game = useAppSelector(selectActiveLiveGame);

  function resignGame(): void {
    dispatch(applyLiveGameEvent({ type: 'resigned', result: 'loss' }));
    navigation.goBack();
  }

  return (
    <ParentScreenLayout
      title={t('game.resign.title')}
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Button
            glyph='play'
            label={t('game.resign.cancel')}
            onPress={() => navigation.goBack()}
          />
          <Button
            glyph='flag'
            tone='danger'
            label={t('game.resign.confirm')}
            onPress={resignGame}
          />
        </>
      }
    >
      <Card tone='yellow' style={styles.picture}>
        <MeasuredView contentStyle={styles.board}>
          {({ width, height }) =>
            game && (
              <>
                <OpponentPortrait
                  level={game.engineLevel}
                  height={height * OPPONENT_HEIGHT_FRACTION}
                />
                <BoardThumbnail
                  fen={game.fen}
                  size={Math.min(width, height * (1 - OPPONENT_HEIGHT_FRACTION))}
                />
              </>
            )
          }
        </MeasuredView>
      </Card>
      <Card>
        <Text>{t('game.resign.message', { nickname })}</Text>
        <Text variant='caption' color='textSecondary'>
          {t('game.resign.pauseHint')}
        </Text>
      </Card>
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 220 },
  board: { justifyContent: 'center' },
});
