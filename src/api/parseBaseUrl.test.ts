import { parseBaseUrl } from './parseBaseUrl';

test.each([undefined, ''])('treats %p as no backend', (address) => {
  expect(parseBaseUrl(address)).toBeUndefined();
});

test('removes a trailing slash and keeps a path prefix', () => {
  expect(parseBaseUrl('https://example.com/pawnderly/')).toBe('https://example.com/pawnderly');
});

test('rejects a plain HTTP address', () => {
  expect(() => parseBaseUrl('http://example.com')).toThrow('must be an https: URL');
});
