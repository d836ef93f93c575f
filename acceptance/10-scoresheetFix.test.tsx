import { fireEvent, screen } from '@testing-library/react-native';
import { createCannedScan } from '../dev/server/cannedResponses';
import { renderApp } from '../dev/testing/renderApp';
import { openParentHub, pressButton } from '../dev/testing/userActions';
import { LIGHT_COLORS } from '../src/ui/colors';

async function scanSheetWithIllegalMove12() {
  const { api } = await renderApp();
  api.scanScoresheet.mockImplementation(async (_jpeg, confirmedMoves) => ({
    status: 'ok',
    value: createCannedScan(confirmedMoves, true),
  }));
  await openParentHub();
  await pressButton('Scan scoresheet');
  await pressButton('Take the photo');
}

test('shows the illegal move 12 in red', async () => {
  await scanSheetWithIllegalMove12();

  expect(screen.getByText('cxd4')).toHaveStyle({ color: LIGHT_COLORS.danger });
});

test('disables Save while move 12 is illegal', async () => {
  await scanSheetWithIllegalMove12();

  expect(screen.getByRole('button', { name: 'Fix move 12 to save' })).toBeDisabled();
});

test('enables Save once move 12 is corrected', async () => {
  await scanSheetWithIllegalMove12();

  await pressButton('Change');
  fireEvent.changeText(screen.getByLabelText('Or type the move'), 'exd4');
  await pressButton('Use the typed move');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
