import { screen } from '@testing-library/react-native';
import { seedProfile } from '../../../dev/seed/seedStorage';
import { renderParentHub } from '../../../dev/testing/renderParentHub';
import { pressButton, pressControl } from '../../../dev/testing/userActions';

test('sets a manual level', async () => {
  await renderParentHub();
  await pressButton('Level');

  await pressControl('radio', 'Manual');
  await pressControl('radio', 'Level 6, Panda');
  await pressButton('Back');

  expect(screen.getByText('Manual, 6 of 10')).toBeOnTheScreen();
});

test('keeps the level on switching to automatic', async () => {
  await renderParentHub([seedProfile({ levelMode: 'manual', level: 7 })]);
  await pressButton('Level');

  await pressControl('radio', 'Automatic');

  expect(screen.getByRole('radio', { name: 'Level 7, Stag' })).toBeChecked();
});
