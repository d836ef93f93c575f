import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardThumbnail } from '../../components/board/BoardThumbnail';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { SceneryCard } from '../../components/layout/SceneryCard';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { applyLiveGameEvent, selectActiveLiveGame } from '../../store/liveGameThunks';
import { selectActiveProfile } from '../../store/profilesSlice';
import type { ScreenProps } from '../../types/navigation';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';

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
      <SceneryCard>{(size) => game && <BoardThumbnail fen={game.fen} size={size} />}</SceneryCard>
      <Card>
        <Text>{t('game.resign.message', { nickname })}</Text>
        <Text variant='caption' color='textSecondary'>
          {t('game.resign.pauseHint')}
        </Text>
      </Card>
    </ParentScreenLayout>
  );
}
