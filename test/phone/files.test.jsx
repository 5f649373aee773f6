// Sharing on the phone: the real expo-file-system over jest-expo's disk in memory.
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../../mobile/src/device/files.js';
import { printToCache } from './support/printer.js';

const SHEET = {
  name: '7º A #2-20270420.xls',
  bytes: new Uint8Array([1, 2, 3]),
  mimeType: 'application/vnd.ms-excel',
  uti: 'com.microsoft.excel.xls',
  title: 'Exportar',
};
const REPORT = { name: 'frequencia.pdf', html: '<head></head><body>R$& 5</body>', title: 'Relatório' };

const lastShared = () => new File(shareAsync.mock.lastCall[0]);
const filesIn = (folder) =>
  folder.list().flatMap((item) => (item instanceof Directory ? filesIn(item) : item.uri));

beforeEach(() => {
  shareAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(printToCache);
});
afterEach(() => files.clear());

test('a spreadsheet goes to the share sheet under its own name', async () => {
  await files.share(SHEET);
  expect(decodeURIComponent(lastShared().uri)).toBe(`${Paths.cache.uri}shared/${SHEET.name}`);
  expect([...(await lastShared().bytes())]).toEqual([1, 2, 3]);
  expect(shareAsync.mock.lastCall[1]).toEqual({
    mimeType: SHEET.mimeType,
    UTI: SHEET.uti,
    dialogTitle: 'Exportar',
  });
});

test('a second file of the same name replaces the first', async () => {
  await files.share(SHEET);
  await files.share({ ...SHEET, bytes: new Uint8Array([9]).buffer });
  expect([...(await lastShared().bytes())]).toEqual([9]);

  await files.sharePdf(REPORT);
  await files.sharePdf({ ...REPORT, html: 'second' });
  expect(await lastShared().text()).toContain('second');
});

test.each([
  ['portrait', false, { width: 595, height: 842 }],
  ['landscape', true, { width: 842, height: 595 }],
])('a %s PDF is A4, with margins given as its platform takes them', async (way, landscape, size) => {
  await files.sharePdf({ ...REPORT, landscape });
  expect(printToFileAsync).toHaveBeenCalledWith({
    ...size,
    ...Platform.select({
      ios: { html: REPORT.html, margins: { top: 28, right: 28, bottom: 28, left: 28 } },
      android: {
        html: `<head><style>@page { size: A4 ${way}; margin: 28pt; }</style></head><body>R$& 5</body>`,
        textZoom: 100,
      },
    }),
  });
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}shared/frequencia.pdf`, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Relatório',
  });
  expect(filesIn(Paths.cache)).toEqual([lastShared().uri]);
});

test('a failure to print or to share reaches the caller', async () => {
  printToFileAsync.mockRejectedValue(new Error('no WebView'));
  await expect(files.sharePdf(REPORT)).rejects.toThrow('no WebView');
  expect(shareAsync).not.toHaveBeenCalled();

  shareAsync.mockRejectedValue(new Error('no app takes it'));
  await expect(files.share(SHEET)).rejects.toThrow('no app takes it');
});

test('clear leaves no file behind, not even a PDF that was printed and never shared', async () => {
  await files.share(SHEET);
  await files.sharePdf(REPORT);
  await printToCache(REPORT);
  expect(filesIn(Paths.cache)).toHaveLength(3);

  await files.clear();
  expect(filesIn(Paths.cache)).toEqual([]);
});
