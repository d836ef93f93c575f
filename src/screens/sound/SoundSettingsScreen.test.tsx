import { fireEvent, screen } from '@testing-library/react-native';
import { relaunchApp } from '../../../dev/testing/renderApp';
import { renderParentHub } from '../../../dev/testing/renderParentHub';
import { pressButton, pressControl } from '../../../dev/testing/userActions';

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
