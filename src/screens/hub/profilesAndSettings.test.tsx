import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleFamilySeeds } from '../../../dev/seed/sampleFamily';
import { seedProfile } from '../../../dev/seed/seedStorage';
import { relaunchApp, renderApp } from '../../../dev/testing/renderApp';
import { renderParentHub } from '../../../dev/testing/renderParentHub';
import {
  passGate,
  pressButton,
  pressControl,
  setAppActive,
} from '../../../dev/testing/userActions';

async function typeNickname(editorButtonName: string, nickname: string) {
  await pressButton('Profiles');
  await pressButton(editorButtonName);
  fireEvent.changeText(screen.getByLabelText('Nickname'), nickname);
}

describe('Level', () => {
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
});

describe('Profiles', () => {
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

  test('keeps typed text when the grown-up chooses to keep editing', async () => {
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
});

describe('Voice & Sound', () => {
  test('plays the sample line at the chosen volume', async () => {
    const { audio } = await renderParentHub();
    const playVoice = jest.spyOn(audio, 'playVoice');
    await pressButton('Voice & Sound');

    fireEvent(screen.getByLabelText('Voice volume'), 'valueChange', 40);
    await pressButton('Hear Pim');

    expect(playVoice).toHaveBeenLastCalledWith(
      expect.objectContaining({ id: 'settings.voiceSample' }),
      0.4,
      expect.anything(),
    );
  });

  test('silences the coach when the voice is switched off', async () => {
    const services = await renderParentHub();
    const playVoice = jest.spyOn(services.audio, 'playVoice');
    await pressButton('Voice & Sound');

    await pressControl('switch', 'Pim’s voice');
    await relaunchApp(services);

    expect(playVoice).not.toHaveBeenCalled();
  });

  test('sends no diagnostics once they are switched off', async () => {
    const services = await renderParentHub();
    const sendDiagnostics = jest.spyOn(services.api, 'sendDiagnostics').mockClear();
    await pressButton('Voice & Sound');

    await pressControl('switch', 'Share diagnostics');
    await relaunchApp(services);

    expect(sendDiagnostics).not.toHaveBeenCalled();
  });
});
