import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLatestTask } from '../../hooks/useLatestTask';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useSystemDialog } from '../../hooks/useSystemDialog';
import type { GameInput } from '../../services/GameInputServices';
import { selectPendingShare, shareConsumed } from '../../store/gameInputSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { SaveOutcome } from '../../store/saveExternalGame';
import { waitForDelay } from '../../timing/waitForDelay';
import { createFailure, importGameInput, validateGameText, type ImportStep } from './importSteps';

type ImportState =
  | ImportStep
  | { phase: 'idle' | 'loading' }
  | { phase: 'saved'; outcome: SaveOutcome };

export interface GameImport {
  state: ImportState;
  fieldText: string;
  /** The games of an input that holds several. They stay listed after one is saved. */
  listedGameTexts: string[] | null;
  changeFieldText: (text: string) => void;
  importFieldText: () => void;
  importClipboardText: () => void;
  importPickedFile: () => void;
  chooseGame: (gameText: string) => void;
  closeGameList: () => void;
  showSavedGame: (outcome: SaveOutcome) => void;
  resetState: () => void;
}

/** Longer pasted text is imported without being shown, because a text field lays out all of it. */
const MAX_DISPLAYED_TEXT_LENGTH = 20_000;

export function useImportGame(): GameImport {
  const services = useServices();
  const dispatch = useAppDispatch();
  const openSystemDialog = useSystemDialog();
  const isScreenActive = useIsScreenActive();
  const pendingShare = useAppSelector(selectPendingShare);
  const [state, setState] = useState<ImportState>({ phase: 'idle' });
  const [fieldText, setFieldText] = useState('');
  const [listedGameTexts, setListedGameTexts] = useState<string[] | null>(null);
  const { startTask, cancelTask } = useLatestTask();

  function showState(nextState: ImportState, signal: AbortSignal): void {
    if (!signal.aborted) {
      setState(nextState);
      setListedGameTexts(nextState.phase === 'choosingGame' ? nextState.gameTexts : null);
    }
  }

  async function importInput(input: GameInput, signal: AbortSignal): Promise<void> {
    if (input.kind === 'text' && input.text && input.text.length <= MAX_DISPLAYED_TEXT_LENGTH) {
      setFieldText(input.text);
    }
    showState({ phase: 'loading' }, signal);
    // Parsing blocks the JavaScript thread, so the loading state renders first.
    await waitForDelay(0);
    showState(await importGameInput(services, input), signal);
  }

  /** `pendingInput` resolves to null when the user cancels a picker. */
  const startImport = useStableCallback((pendingInput: Promise<GameInput | null>) => {
    const signal = startTask();
    Keyboard.dismiss();
    showState({ phase: 'idle' }, signal);
    pendingInput
      .then((input) => input && importInput(input, signal))
      .catch(() => showState(createFailure('unreadableInput'), signal));
  });

  useEffect(() => {
    if (pendingShare && isScreenActive) {
      dispatch(shareConsumed());
      startImport(Promise.resolve(pendingShare));
    }
  }, [pendingShare, isScreenActive, dispatch, startImport]);

  function resetState(): void {
    cancelTask();
    setState({ phase: 'idle' });
  }

  return {
    state,
    fieldText,
    listedGameTexts,
    changeFieldText: (text) => {
      setFieldText(text);
      resetState();
    },
    importFieldText: () => startImport(Promise.resolve({ kind: 'text', text: fieldText })),
    importClipboardText: () =>
      startImport(services.readClipboardText().then((text) => ({ kind: 'text', text }))),
    importPickedFile: () =>
      startImport(
        openSystemDialog(services.files.pickFile).then((uri) =>
          uri ? { kind: 'file', uri } : null,
        ),
      ),
    chooseGame: (gameText) => setState(validateGameText(gameText)),
    closeGameList: () => {
      setListedGameTexts(null);
      resetState();
    },
    showSavedGame: (outcome) => setState({ phase: 'saved', outcome }),
    resetState,
  };
}
