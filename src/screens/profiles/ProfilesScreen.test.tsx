import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleFamilySeeds } from '../../../dev/seed/sampleFamily';
import { renderApp } from '../../../dev/testing/renderApp';
import { renderParentHub } from '../../../dev/testing/renderParentHub';
import { passGate, pressButton, setAppActive } from '../../../dev/testing/userActions';

async function typeNickname(editorButtonName: string, nickname: string) {
  await pressButton('Profiles');
  await pressButton(editorButtonName);
  fireEvent.changeText(screen.getByLabelText('Nickname'), nickname);
}

test('adds a child under a trimmed nickname in any script', async () => {
  await renderParentHub();
  await typeNickname('Add a child', '  Zoë 小明 🦊 ');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Edit Zoë 小明 🦊’s profile' })).toBeOnTheScreen();
});

test('renames a child', async () => {
  await renderParentHub();
  await typeNickname('Edit Mo’s profile', 'Momo');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Edit .+ profile$/ })).toHaveAccessibleName(
    'Edit Momo’s profile',
  );
});

test('keeps typed text when the parent chooses to keep editing', async () => {
  await renderParentHub();
  await typeNickname('Add a child', 'Ada');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Ada');
});

test('discards typed text after confirmation', async () => {
  await renderParentHub();
  await typeNickname('Edit Mo’s profile', 'Momo');

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(screen.getByRole('button', { name: 'Edit Mo’s profile' })).toBeOnTheScreen();
});

test('keeps typed text while the gate is closed', async () => {
  const services = await renderParentHub();
  await typeNickname('Add a child', 'Ada');

  await setAppActive(services, false);
  await setAppActive(services, true);
  await passGate();

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Ada');
});

test('opens Home for the child chosen in "Who’s playing?"', async () => {
  await renderApp({ seeds: createSampleFamilySeeds() });

  await pressButton('Ada');

  expect(screen.getByRole('button', { name: /^Pim, flowers hat/ })).toBeOnTheScreen();
});
