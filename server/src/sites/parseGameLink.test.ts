import links from './fixtures/links.json';
import { parseGameLink } from './parseGameLink';

test.each(links.filter((link) => link.expectedLink))('parses $input', ({ input, expectedLink }) => {
  expect(parseGameLink(input)).toEqual(expectedLink);
});

test.each(links.filter((link) => link.expectedErrorCode))(
  'rejects $input as $expectedErrorCode',
  ({ input, expectedErrorCode }) => {
    expect(() => parseGameLink(input)).toThrow(
      expect.objectContaining({ code: expectedErrorCode }),
    );
  },
);
