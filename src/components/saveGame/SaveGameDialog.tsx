import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ValidatedGame } from '../../chess/parsePgn';
import { convertToGameResult } from '../../chess/pgn/result';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveProfile } from '../../store/profilesSlice';
import { saveExternalGame, type SaveOutcome } from '../../store/saveExternalGame';
import type { Color } from '../../types/chess';
import { GAME_RESULTS, type GameResult } from '../../types/game';
import { Button } from '../../ui/components/Button';
import { Dialog } from '../../ui/components/Dialog';
import { IconButton } from '../../ui/components/IconButton';
import { Notice } from '../../ui/components/Notice';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { Text } from '../../ui/components/Text';
import { SIZE, SPACING } from '../../ui/tokens';
import { type PlayerNames, SideChooser } from './SideChooser';

interface SaveGameDialogProps {
  game: ValidatedGame;
  source: 'imported' | 'scanned';
  playerNames?: PlayerNames;
  caption?: string;
  onSaved: (outcome: SaveOutcome) => void;
  onDismiss: () => void;
}

/** Asks for the child's side, and for the result when `game` has none, then saves the game. */
export function SaveGameDialog({
  game,
  source,
  playerNames,
  caption,
  onSaved,
  onDismiss,
}: SaveGameDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportEvent = useDiagnostics();
  const { nickname } = useAppSelector(selectActiveProfile);
  const [childColor, setChildColor] = useState<Color | null>(null);
  const [chosenResult, setChosenResult] = useState<GameResult>('unfinished');
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const title = t('importGame.save.title', { nickname });
  const resultLabel = t('importGame.save.resultLabel', { nickname });

  async function saveGame(color: Color): Promise<void> {
    const result = game.result === '*' ? chosenResult : convertToGameResult(game.result, color);
    setStatus('saving');
    try {
      onSaved(await dispatch(saveExternalGame(game, { source, childColor: color, result })));
      reportEvent(source === 'imported' ? 'gameImported' : 'scoresheetScanned');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Dialog placement='bottom' onDismiss={onDismiss}>
      <View style={styles.header}>
        <View style={styles.headerText}>
          <Text role='heading' variant='heading'>
            {title}
          </Text>
          <Text variant='caption' color='textSecondary'>
            {t('importGame.save.description')}
          </Text>
        </View>
        <IconButton
          glyph='close'
          label={t('common.close')}
          size={SIZE.adultTarget}
          onPress={onDismiss}
        />
      </View>
      <SideChooser
        label={title}
        playerNames={playerNames}
        value={childColor}
        onChange={setChildColor}
      />
      {caption !== undefined && (
        <Text variant='caption' color='textSecondary' align='center'>
          {caption}
        </Text>
      )}
      {game.result === '*' && (
        <>
          <Text variant='label'>{resultLabel}</Text>
          <SegmentedControl
            label={resultLabel}
            options={GAME_RESULTS.map((value) => ({
              value,
              label: t(`importGame.save.results.${value}`),
            }))}
            value={chosenResult}
            onChange={setChosenResult}
          />
        </>
      )}
      {status === 'failed' && (
        <Notice
          title={t('importGame.save.failure.title')}
          message={t('importGame.save.failure.message')}
        />
      )}
      <Button
        label={t('importGame.save.submit')}
        disabled={!childColor}
        isBusy={status === 'saving'}
        onPress={() => childColor && saveGame(childColor)}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.sm },
  headerText: { flex: 1, gap: SPACING.xs },
});
