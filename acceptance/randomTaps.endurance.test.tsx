import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedPathProgress } from '../dev/seed/adventure';
import { createGameRecord, createStop } from '../dev/seed/builders';
import { seedGameRecord, seedProfile } from '../dev/seed/seedStorage';
import { renderApp } from '../dev/testing/renderApp';
import { createSeededRandom, pickElement } from '../src/random/random';

const TAP_COUNT = 5000;
const DOUBLE_TAP_PROBABILITY = 0.15;
/** Leaving is rare, so that the taps reach deep into each activity. */
const BACK_PROBABILITY = 0.01;
const PAUSES_MS = [20, 300, 1500];
/** After this many taps, the run checks that Home can still be reached. */
const HOME_CHECK_INTERVAL = 125;
const MAX_BACK_PRESS_COUNT = 6;

const random = createSeededRandom(20_270_108);

/** Walks the tree directly: the library's check for hidden elements is too slow for 5,000 taps. */
function listControls(element = screen.root): (typeof screen.root)[] {
  if (element.props['aria-hidden']) {
    return [];
  }
  if (element.props.onClick && typeof element.type === 'string') {
    return [element];
  }
  return element.children.flatMap((child) =>
    typeof child === 'string' ? [] : listControls(child),
  );
}

function hasControl(pattern: RegExp) {
  return filterByLabel(listControls(), pattern).length > 0;
}

function filterByLabel(controls: ReturnType<typeof listControls>, pattern: RegExp) {
  return controls.filter((control) => pattern.test(control.props.accessibilityLabel));
}

/** Favors pieces and their destinations, as a child does; uniform taps would rarely make a move. */
function pickControl() {
  const controls = listControls();
  const patterns =
    random() < BACK_PROBABILITY
      ? [/^Back$/]
      : [
          /possible move$/,
          /possible move$/,
          /^[a-h]\d, white/,
          /^(?!Back$|.*locked)/,
          /^(?!Back$)/,
        ];
  const groups = patterns
    .map((pattern) => filterByLabel(controls, pattern))
    .filter((group) => group.length > 0);
  return pickElement(random, groups.length > 0 ? pickElement(random, groups) : controls);
}

function skipTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function tapRandomControl() {
  const control = pickControl();
  fireEvent.press(control);
  if (random() < DOUBLE_TAP_PROBABILITY) {
    fireEvent.press(control);
  }
  await skipTime(pickElement(random, PAUSES_MS));
}

async function returnHome() {
  for (
    let pressCount = 0;
    pressCount < MAX_BACK_PRESS_COUNT && !hasControl(/^Closet$/);
    pressCount += 1
  ) {
    fireEvent.press(filterByLabel(listControls(), /^(Back|Home)$/)[0]);
    await skipTime(1000);
  }
  return hasControl(/^Closet$/);
}

test('survives 5,000 random taps without a crash, a dead end or passing the gate', async () => {
  const { api } = await renderApp({
    seeds: [
      seedProfile(),
      seedPathProgress(24),
      seedGameRecord(createGameRecord({ stops: [createStop()] })),
    ],
  });
  const failures: string[] = [];

  for (let tapNumber = 1; tapNumber <= TAP_COUNT && failures.length === 0; tapNumber += 1) {
    await tapRandomControl();
    if (api.sendDiagnostics.mock.lastCall?.[0].event === 'screenCrashed') {
      failures.push(`tap ${tapNumber} crashed a screen`);
    } else if (hasControl(/^(Import game|Resign)$/)) {
      failures.push(`tap ${tapNumber} passed the gate`);
    } else if (tapNumber % HOME_CHECK_INTERVAL === 0 && !(await returnHome())) {
      failures.push(`Home was unreachable after tap ${tapNumber}`);
    }
  }

  expect(failures).toEqual([]);
}, 1_800_000);
