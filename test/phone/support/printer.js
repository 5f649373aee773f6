// The native half of expo-print: it writes where the real one does, but the file holds the HTML itself.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

export async function printToCache({ html }) {
  const folder = new Directory(Paths.cache, 'Print');
  folder.create({ idempotent: true });
  const file = new File(folder, `${randomUUID()}.pdf`);
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}
