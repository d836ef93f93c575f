import { MAX_PGN_BYTES } from '../../../contract/import';
import { createFakeApiClient } from '../../../dev/testing/createFakeApiClient';
import { createFakeGameInputServices } from '../../../dev/testing/createFakeGameInputServices';
import { importGameInput } from './importSteps';

const LINK = 'https://lichess.org/Qm4tR8xa';
const FILE = { kind: 'file', uri: 'file:///games.pgn' } as const;

function createServices() {
  return { api: createFakeApiClient(), files: createFakeGameInputServices().files };
}

test('sends only the link of a share sentence to the server', async () => {
  const services = createServices();

  await importGameInput(services, { kind: 'text', text: `Mo played h3 and won 1-0 (${LINK}).` });

  expect(services.api.fetchGamePgn).toHaveBeenCalledWith(LINK);
});

test.each([`[Site "${LINK}"] 1. e4 e5`, `[Site "${LINK}"] *`, `1. e4 e5 2. Nf3\n${LINK}`])(
  'makes no request for %j',
  async (text) => {
    const services = createServices();

    await importGameInput(services, { kind: 'text', text });

    expect(services.api.fetchGamePgn).not.toHaveBeenCalled();
  },
);

test.each([
  ['emptyInput', ' \n'],
  ['noMoves', 'See you on Tuesday'],
  ['nonStandardGame', '[Variant "Atomic"] 1. e4'],
  ['nonStandardGame', '[FEN "8/8/8/8/8/8/8/K6k w - - 0 1"] 1. Ka2'],
  ['tooLong', 'Nf3 Nf6 Ng1 Ng8 '.repeat(76)],
  ['tooLarge', 'x'.repeat(MAX_PGN_BYTES + 1)],
])('reports %s', async (reason, text) => {
  const step = await importGameInput(createServices(), { kind: 'text', text });

  expect(step).toEqual({ phase: 'failed', error: { reason } });
});

test.each([
  ['gamePrivate', 'gamePrivate'],
  ['payloadTooLarge', 'tooLarge'],
  ['invalidRequest', 'notGameLink'],
] as const)('reports the server error %s as %s', async (code, reason) => {
  const services = createServices();
  services.api.fetchGamePgn.mockResolvedValue({ status: 'rejected', code });

  const step = await importGameInput(services, { kind: 'text', text: LINK });

  expect(step).toEqual({ phase: 'failed', error: { reason } });
});

test('refuses a file above the size limit without reading it', async () => {
  const services = createServices();
  services.files.getByteCount.mockResolvedValue(MAX_PGN_BYTES + 1);

  const step = await importGameInput(services, FILE);

  expect(step).toEqual({ phase: 'failed', error: { reason: 'tooLarge' } });
  expect(services.files.readBytes).not.toHaveBeenCalled();
});

test('reads the moves of a file that is not valid UTF-8', async () => {
  const services = createServices();
  services.files.readBytes.mockResolvedValue(
    Buffer.from('[White "Zoë"] 1. e4 {früh} e5', 'latin1'),
  );

  const step = await importGameInput(services, FILE);

  expect(step).toHaveProperty('game.moves', ['e4', 'e5']);
});
