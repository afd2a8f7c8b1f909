import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pdf } from '@/services/pdf';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MINUTES = { title: 'Minutes: 预算冻结', html: '<html><body>Олена Коваль</body></html>' };

function stubRenderedPdf() {
  const file = new File(Paths.cache, 'generated-name.pdf');
  file.create();
  file.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  return file;
}

it('shares the PDF under a name derived from its title', async () => {
  stubRenderedPdf();

  await pdf.sharePdf(MINUTES);

  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall[0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['Minutes 预算冻结.pdf', '%PDF']);
});

it('leaves no copy outside the directory that sign-out erases', async () => {
  const renderedFile = stubRenderedPdf();

  await pdf.sharePdf(MINUTES);

  expect(renderedFile.exists).toBe(false);
});

it('sets the page margin by the mechanism that the platform supports', async () => {
  await pdf.printPdf(MINUTES);

  expect(jest.mocked(printAsync).mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: {
        html: `${MINUTES.html}<style>@page { margin: 0pt; }</style>`,
        margins: { top: 51, right: 51, bottom: 51, left: 51 },
      },
      android: { html: `${MINUTES.html}<style>@page { margin: 51pt; }</style>` },
    }),
  );
});

it.each([
  ['US', { width: 612, height: 792 }],
  ['FR', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
])('uses the paper size of region %s', async (regionCode, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ regionCode }]);

  await pdf.printPdf(MINUTES);

  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it('resolves when the user closes the print dialog', async () => {
  const dismissal = Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(dismissal);

  await expect(pdf.printPdf(MINUTES)).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('render failed'));

  await expect(pdf.printPdf(MINUTES)).rejects.toThrow('render failed');
});
