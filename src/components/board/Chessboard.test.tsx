import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { playMove, pressButton } from '../../../dev/testing/userActions';

/** A square's props object changes identity whenever the square renders. */
function listSquareProps() {
  return screen.getAllByLabelText(/^[a-h][1-8], /).map((square) => square.props);
}

test('labels all 64 squares', async () => {
  await renderApp();

  await pressButton('Play');

  expect(listSquareProps()).toHaveLength(64);
});

test('renders only the squares that a move and its dots change', async () => {
  await renderApp();
  await pressButton('Play');
  const propsBefore = listSquareProps();

  await playMove('e2e4');

  const renderedProps = listSquareProps().filter((props) => !propsBefore.includes(props));
  expect(renderedProps.map((props) => props.accessibilityLabel)).toEqual([
    'e4, white pawn',
    'e3, empty',
    'e2, empty',
  ]);
});
