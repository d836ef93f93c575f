import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMoveNumber } from '../../chess/pgn/mainLine';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { SavedGameView } from '../../components/saveGame/SavedGameView';
import { SaveGameDialog } from '../../components/saveGame/SaveGameDialog';
import type { ScreenProps } from '../../types/navigation';
import { describeSummary } from './describeSummary';
import { GameList } from './GameList';
import { ImportForm } from './ImportForm';
import { useImportGame } from './useImportGame';

export function ImportGameScreen({ navigation }: ScreenProps<'ImportGame'>): ReactElement {
  const { t } = useTranslation();
  const gameImport = useImportGame();
  const { state, listedGameTexts, changeFieldText, showSavedGame, resetState } = gameImport;

  if (state.phase === 'saved') {
    return (
      <SavedGameView
        title={t('importGame.title')}
        outcome={state.outcome}
        restartLabel={t('importGame.importAnother')}
        onRestart={() => changeFieldText('')}
      />
    );
  }

  return (
    <>
      {listedGameTexts ? (
        <GameList {...gameImport} />
      ) : (
        <ParentScreenLayout title={t('importGame.title')} onBack={() => navigation.goBack()}>
          <ImportForm {...gameImport} />
        </ParentScreenLayout>
      )}
      {state.phase === 'choosingSide' && (
        <SaveGameDialog
          game={state.game}
          source='imported'
          playerNames={{ w: state.summary.white, b: state.summary.black }}
          caption={describeSummary(
            t,
            { date: state.summary.date, result: state.game.result },
            t('importGame.moveCount', { count: getMoveNumber(state.game.moves.length) }),
          )}
          onSaved={showSavedGame}
          onDismiss={resetState}
        />
      )}
    </>
  );
}
