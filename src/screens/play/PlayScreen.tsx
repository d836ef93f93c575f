import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getGameRules } from '../../coaching/liveGame/createLiveGame';
import { BoardThumbnail } from '../../components/board/BoardThumbnail';
import { AutoSizedCoach } from '../../components/coach/AutoSizedCoach';
import { SpeakingCoach } from '../../components/coach/SpeakingCoach';
import { CHILD_HEADER_HEIGHT, ChildScreenLayout } from '../../components/layout/ChildScreenLayout';
import { MeadowScenery } from '../../components/layout/MeadowScenery';
import { OpponentPortrait } from '../../components/OpponentPortrait';
import { useNarration } from '../../hooks/useNarration';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import { selectActiveLiveGame } from '../../store/activeProfileSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { applyLiveGameEvent, recordFinishedGames } from '../../store/liveGameThunks';
import { selectActiveProfile } from '../../store/profilesSlice';
import type { ScreenProps } from '../../types/navigation';
import { Tile } from '../../ui/components/Tile';
import { CENTERED_COLUMN, SPACING } from '../../ui/tokens';
import { RecentGames } from '../replay/RecentGames';

export function PlayScreen({ navigation, route }: ScreenProps<'Play'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLandscape } = useSafeAreaSize();
  const { nodeId } = route.params;
  const { engineLevel } = getGameRules(useAppSelector(selectActiveProfile), nodeId);
  const liveGame = useAppSelector(selectActiveLiveGame);
  const narration = useNarration({ lines: [liveGame ? 'play.chooseGame' : 'play.newOrReplay'] });

  async function startNewGame(): Promise<void> {
    dispatch(applyLiveGameEvent({ type: 'resigned', result: 'unfinished' }));
    await dispatch(recordFinishedGames());
    if (navigation.isFocused()) {
      navigation.replace('LiveGame', { nodeId });
    }
  }

  return (
    <ChildScreenLayout
      narration={narration}
      background={<MeadowScenery />}
      onBack={() => navigation.goBack()}
      headerCenter={
        liveGame && <SpeakingCoach narration={narration} maxHeight={CHILD_HEADER_HEIGHT} />
      }
    >
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <View style={[styles.choices, isLandscape && styles.landscapeChoices]}>
          {liveGame ? (
            <Tile
              label={t('game.continue')}
              tone='yellow'
              onPress={() => navigation.replace('LiveGame', { nodeId: liveGame.nodeId })}
              renderArt={(size) => <BoardThumbnail fen={liveGame.fen} size={size - SPACING.md} />}
            />
          ) : (
            <AutoSizedCoach narration={narration} />
          )}
          <Tile
            label={t('game.newGame')}
            tone='blue'
            onPress={() => void startNewGame()}
            renderArt={(size) => <OpponentPortrait level={engineLevel} height={size * 0.85} />}
          />
        </View>
        <RecentGames onReplay={(gameId) => navigation.navigate('Replay', { gameId })} />
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    ...CENTERED_COLUMN,
    gap: SPACING.tileGap,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.lg,
  },
  landscapeContent: { maxWidth: 860, paddingBottom: 56 },
  choices: { flex: 1, gap: SPACING.tileGap },
  landscapeChoices: { flexDirection: 'row' },
});
