import { validateApiUrl } from '../../scripts/validateApiUrl';

it('accepts an HTTPS address', () => {
  expect(validateApiUrl('https://example.com/market')).toBe('https://example.com/market');
});

it.each([undefined, '', 'http://example.com', 'example.com', 'https://', 'https://example.com '])(
  'refuses %j and names the variable',
  (apiUrl) => {
    expect(() => validateApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
