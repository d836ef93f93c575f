import { useAppDispatch } from '../store/hooks';
import { systemDialogClosed, systemDialogOpened } from '../store/sessionSlice';

/**
 * Returns a wrapper for calls that open a picker or a permission dialog. Android moves the app to
 * the background for these, which would otherwise close the parental gate.
 */
export function useSystemDialog(): <Result>(openDialog: () => Promise<Result>) => Promise<Result> {
  const dispatch = useAppDispatch();
  return (openDialog) => {
    dispatch(systemDialogOpened());
    return openDialog().finally(() => dispatch(systemDialogClosed()));
  };
}
