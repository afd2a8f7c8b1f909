import fc from 'fast-check';

import { splitLinks } from '@/utils/split-links';

it('separates an address from a web link and excludes the final full stop', () => {
  expect(splitLinks('Ask ana@test.example, see example.com/plan.')).toEqual([
    { kind: 'plain', text: 'Ask ' },
    { kind: 'email', text: 'ana@test.example', url: 'mailto:ana@test.example' },
    { kind: 'plain', text: ', see ' },
    { kind: 'web', text: 'example.com/plan', url: 'https://example.com/plan' },
    { kind: 'plain', text: '.' },
  ]);
});

it('keeps an explicit scheme', () => {
  const url = 'http://example.com/?a=1';

  expect(splitLinks(url)).toEqual([{ kind: 'web', text: url, url }]);
});

it.each(['javascript:alert(1)', 'ftp://example.com/plan', 'file:///plan', 'See minutes.pdf'])(
  'leaves %s as plain text',
  (text) => {
    expect(splitLinks(text)).toEqual([{ kind: 'plain', text }]);
  },
);

it('returns segments that concatenate to the text', () => {
  const fragments = fc.oneof(
    fc.string(),
    fc.constantFrom(' example.com ', 'https://', 'a@test.example'),
  );

  fc.assert(
    fc.property(fc.array(fragments), (parts) => {
      const segments = splitLinks(parts.join(''));

      expect(segments.map((segment) => segment.text).join('')).toBe(parts.join(''));
    }),
  );
});
