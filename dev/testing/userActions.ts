import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseUciMove } from '../../src/chess/uci';
import type { Square, UciMove } from '../../src/types/chess';
import type { FakeServices } from './createFakeServices';
import { GATE_QUESTION_PATTERN, solveGateQuestion } from './solveGateQuestion';

const TIME_STEP_MS = 100;

/** Advances in steps, so that a timer which an effect starts along the way also runs. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, remainingMs)));
  }
}

export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(TIME_STEP_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function pressSquare(square: Square): Promise<void> {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${square}, `)));
  await advanceTime(TIME_STEP_MS);
}

export async function playMove(move: UciMove): Promise<void> {
  const { from, to } = parseUciMove(move);
  await pressSquare(from);
  await pressSquare(to);
}

export async function holdGateButton(durationMs: number): Promise<void> {
  fireEvent(screen.getByRole('button', { name: 'Press and hold for 3 seconds' }), 'pressIn');
  await advanceTime(durationMs);
}

export function getGateQuestion(): string {
  return screen.getByText(GATE_QUESTION_PATTERN).props.children;
}

export async function passGate(): Promise<void> {
  await holdGateButton(3000);
  for (const digit of solveGateQuestion(getGateQuestion())) {
    await pressButton(digit);
  }
  await pressButton('Continue');
}

export async function openParentHub(): Promise<void> {
  await pressButton(/^Grown-ups/);
  await passGate();
}

export async function setAppActive(services: FakeServices, isActive: boolean): Promise<void> {
  act(() => services.foreground.setActive(isActive));
  await advanceTime(TIME_STEP_MS);
}

/** Starts on the parent hub and ends on the list of games. */
export async function deleteOnlyGame(): Promise<void> {
  await pressButton('Games');
  await pressButton(/^Delete the game/);
  await pressButton('Delete game');
}
