import fc from 'fast-check';

import { sanitizeFileName } from '@/services/file-name';

it.each([
  ['Протокол.pdf', 'Протокол.pdf'],
  ['議事録.pdf', '議事録.pdf'],
  ['Board: 2026/27 budget?.pdf', 'Board 2026 27 budget.pdf'],
  ['Budget [final].xlsx', 'Budget (final).xlsx'],
  ['../../session.json', 'session.json'],
  ['First line\nsecond line.pdf', 'First line second line.pdf'],
  ['???.pdf', 'Minutebook.pdf'],
  ['README', 'README'],
])('converts %j to %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

it('returns one visible path segment of at most 255 bytes that keeps the extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (stem) => {
      const fileName = sanitizeFileName(`${stem}.pdf`);

      expect(fileName).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
