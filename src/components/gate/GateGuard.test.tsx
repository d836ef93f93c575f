import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  advanceTime,
  getGateQuestion,
  holdGateButton,
  openParentHub,
  pressButton,
  setAppActive,
} from '../../../dev/testing/userActions';

function queryHoldButton() {
  return screen.queryByRole('button', { name: 'Press and hold for 3 seconds' });
}

async function renderGate() {
  const services = await renderApp();
  await pressButton('Grown-ups');
  return services;
}

test('stays on the hold step after an early release', async () => {
  await renderGate();
  await holdGateButton(2800);

  fireEvent(screen.getByLabelText('Press and hold for 3 seconds'), 'pressOut');
  await advanceTime(1000);

  expect(queryHoldButton()).toBeOnTheScreen();
});

test('goes straight to the sum for a screen reader', async () => {
  await renderGate();

  fireEvent(screen.getByLabelText('Press and hold for 3 seconds'), 'accessibilityAction');

  expect(getGateQuestion()).toMatch(/^What is\s[a-z-]+ plus\s[a-z-]+\?$/);
});

test('asks another sum after a wrong answer', async () => {
  await renderGate();
  await holdGateButton(3000);
  const firstQuestion = getGateQuestion();

  await pressButton('1');
  await pressButton('Continue');

  expect(getGateQuestion()).not.toBe(firstQuestion);
});

test('asks for the hold again after three wrong answers', async () => {
  await renderGate();
  await holdGateButton(3000);

  for (const digit of ['1', '2', '3']) {
    await pressButton(digit);
    await pressButton('Continue');
  }

  expect(queryHoldButton()).toBeOnTheScreen();
});

test('never speaks the sum', async () => {
  const { audio } = await renderGate();

  await holdGateButton(12_000);

  expect(audio.spokenTexts.join()).not.toContain('plus');
});

test('closes on leaving the hub', async () => {
  await renderApp();
  await openParentHub();

  await pressButton('Back');
  await pressButton('Grown-ups');

  expect(queryHoldButton()).toBeOnTheScreen();
});

test('closes on backgrounding', async () => {
  const services = await renderApp();
  await openParentHub();

  await setAppActive(services, false);
  await setAppActive(services, true);

  expect(queryHoldButton()).toBeOnTheScreen();
});

test('stays closed when going back to an earlier grown-up screen', async () => {
  const services = await renderApp();
  await openParentHub();
  await pressButton('Level');
  await setAppActive(services, false);
  await setAppActive(services, true);

  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Level' })).not.toBeOnTheScreen();
});
