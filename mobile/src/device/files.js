// Hands a named file to the share sheet. The files hold students' data, so `clear()` removes them all.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { printPdf } from './printer.js';

const SHARED = 'shared';
// Where expo-print writes. A PDF stays there if the app is killed before it is moved.
const PRINTED = 'Print';

// A file outlives its share sheet, since the app that she picks may read it only later.
function sharedFile(name) {
  const folder = new Directory(Paths.cache, SHARED);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export const files = {
  async share({ name, bytes, mimeType, uti, title }) {
    const file = sharedFile(name);
    file.create({ overwrite: true });
    // The native side refuses a bare ArrayBuffer, which the browser preview would accept.
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: title });
  },

  async sharePdf({ name, html, landscape = false, title }) {
    const printed = new File(await printPdf(html, landscape));
    const file = sharedFile(name);
    await printed.move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
  },

  async clear() {
    for (const name of [SHARED, PRINTED]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
