import { createTestServer } from '../../../dev/testing/createTestServer';

const REPORT = {
  installId: '3b241101-e2bb-4255-8caf-4136c566a962',
  event: 'appOpened',
  deviceModel: 'Pixel 8',
};

test('writes the event as a structured log line', async () => {
  const write = jest.fn();

  await createTestServer({ logStream: { write } }).inject().post('/v1/diagnostics').body(REPORT);

  expect(JSON.parse(write.mock.calls[0][0])).toMatchObject(REPORT);
});

test.each([
  ['an event outside the list', { event: 'Mo won' }],
  ['an install id that is no UUID', { installId: 'mo@example.com' }],
  ['an extra field', { nickname: 'Mo' }],
])('refuses %s', async (_title, fields) => {
  const body = { ...REPORT, ...fields };

  const response = await createTestServer().inject().post('/v1/diagnostics').body(body);

  expect(response.statusCode).toBe(400);
});
