import { screen } from '@testing-library/react-native';
import { seedLiveGame, STOP_EXAMPLES } from '../dev/seed/liveGames';
import { seedProfile } from '../dev/seed/seedStorage';
import { FORTY_WORD_LINE } from '../dev/server/cannedResponses';
import { createFakeServices } from '../dev/testing/createFakeServices';
import { renderApp } from '../dev/testing/renderApp';
import { advanceToLine, openReplay } from '../dev/testing/replayActions';
import { advanceTime, playMove, pressButton, pressSquare } from '../dev/testing/userActions';

const VALID_LINE = 'Your bishop comes out to play.';
const FIXED_LINE = 'This move is much better for your team.';

/** Returns everything that the coach says up to the end of the stop. */
async function revealWithModelReply(text: string) {
  const services = createFakeServices();
  services.api.fetchCoachLine.mockResolvedValue({ status: 'ok', value: text });
  services.api.synthesizeSpeech.mockResolvedValue({ status: 'ok', value: Uint8Array.of(1) });
  await openReplay({ services });
  await advanceToLine('replay.question');
  await pressButton('Show me');
  await advanceToLine('replay.seekHighlight');
  return services.audio.spokenTexts;
}

test('speaks the fixed line when the language model returns 40 words', async () => {
  const spokenTexts = await revealWithModelReply(FORTY_WORD_LINE);

  expect(spokenTexts).toContain(FIXED_LINE);
  expect(spokenTexts).not.toContain(FORTY_WORD_LINE);
});

test('speaks a valid generated line in place of the fixed line', async () => {
  const spokenTexts = await revealWithModelReply(VALID_LINE);

  expect(spokenTexts).toContain(VALID_LINE);
  expect(spokenTexts).not.toContain(FIXED_LINE);
});

test('sends no request to the language model during a live game with a stop', async () => {
  const example = STOP_EXAMPLES.missedMate;
  const { api } = await renderApp({ seeds: [seedProfile(), seedLiveGame(example)] });
  await pressButton('Play');
  await pressButton('Continue');

  await playMove(example.riskyMove);
  await advanceTime(2000);
  await pressSquare(example.answerSquare);
  await advanceTime(6000);
  await playMove('a1a8');
  await advanceTime(8000);

  expect(screen.getByRole('button', { name: 'Replay' })).toBeOnTheScreen();
  expect(api.fetchCoachLine).not.toHaveBeenCalled();
  expect(api.rankStops).not.toHaveBeenCalled();
});
