import { MAX_PHOTO_BYTES } from '../../../contract/scan';
import { createTestServer } from '../../../dev/testing/createTestServer';

const SCAN = { moves: ['e4'], confidence: 0.9 };
const REQUEST = {
  method: 'POST',
  url: '/v1/scan',
  headers: { 'content-type': 'image/jpeg' },
  body: Buffer.from('jpeg'),
} as const;

function createFakeScanner() {
  return { scanScoresheet: jest.fn(async () => SCAN), close: jest.fn(async () => undefined) };
}

test('passes the photo and the confirmed moves to the scanner', async () => {
  const scoresheetScanner = createFakeScanner();
  const query = { confirmedMoves: 'e4,f5,Qh5+' };

  await createTestServer({ scoresheetScanner }).inject({ ...REQUEST, query });

  expect(scoresheetScanner.scanScoresheet).toHaveBeenCalledWith(REQUEST.body, ['e4', 'f5', 'Qh5+']);
});

test('accepts a photo of exactly 5 MB', async () => {
  const server = createTestServer({ scoresheetScanner: createFakeScanner() });

  const response = await server.inject({ ...REQUEST, body: Buffer.alloc(MAX_PHOTO_BYTES) });

  expect(response.json()).toEqual(SCAN);
});

test.each([
  ['a photo over 5 MB', { body: Buffer.alloc(MAX_PHOTO_BYTES + 1) }, 'payloadTooLarge'],
  ['another media type', { headers: { 'content-type': 'image/png' } }, 'unsupportedMediaType'],
  ['a request without a body', { headers: {}, body: undefined }, 'invalidImage'],
])('refuses %s', async (_title, fields, expectedCode) => {
  const response = await createTestServer().inject({ ...REQUEST, ...fields });

  expect(response.json().error.code).toBe(expectedCode);
});

test('closes the scanner with the server', async () => {
  const scoresheetScanner = createFakeScanner();
  const server = createTestServer({ scoresheetScanner });
  await server.ready();

  await server.close();

  expect(scoresheetScanner.close).toHaveBeenCalledTimes(1);
});
