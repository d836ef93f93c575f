import { screen } from '@testing-library/react-native';
import { chooseWorstMove } from '../dev/testing/moveChoosers';
import { playWholeGame } from '../dev/testing/playWholeGame';
import { renderParentHub } from '../dev/testing/renderParentHub';
import { openParentHub, pressButton, pressControl } from '../dev/testing/userActions';

test('stays at manual level 6 after three losses', async () => {
  const services = await renderParentHub();
  await pressButton('Level');
  await pressControl('radio', 'Manual');
  await pressControl('radio', /Panda/);
  await pressButton('Back');
  await pressButton('Back');

  for (let gameCount = 0; gameCount < 3; gameCount += 1) {
    await pressButton(gameCount === 0 ? 'Play' : 'Play again');
    await playWholeGame(services, chooseWorstMove);
  }
  await pressButton('Home');
  await openParentHub();

  expect(
    services.audio.spokenTexts.filter((text) => text.includes('They caught your king')),
  ).toHaveLength(3);
  expect(screen.getByText(/^Manual.* 6\b/)).toBeOnTheScreen();
});
