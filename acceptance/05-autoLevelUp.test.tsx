import { screen } from '@testing-library/react-native';
import { seedProfile } from '../dev/seed/seedStorage';
import { chooseBestMove } from '../dev/testing/moveChoosers';
import { playWholeGame } from '../dev/testing/playWholeGame';
import { renderApp } from '../dev/testing/renderApp';
import { openParentHub, pressButton } from '../dev/testing/userActions';

test('shows level 4 after three wins at automatic level 3', async () => {
  const services = await renderApp({ seeds: [seedProfile({ levelMode: 'auto', level: 3 })] });

  for (let gameCount = 0; gameCount < 3; gameCount += 1) {
    await pressButton(gameCount === 0 ? 'Play' : 'Play again');
    await playWholeGame(services, chooseBestMove);
  }
  await pressButton('Home');
  await openParentHub();

  expect(screen.getByText('Automatic, now 4 of 10')).toBeOnTheScreen();
});
