// Prints a page of HTML to a PDF in the cache, and gives the file's address.
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAPER_MARGINS, paperSize, withPaperRule } from './paper.js';

export async function printPdf(html, landscape) {
  const page = Platform.select({
    ios: { html, margins: PAPER_MARGINS },
    // Android's WebView would follow the phone's text size, and large text would run off the sheet.
    android: { html: withPaperRule(html, landscape), textZoom: 100 },
  });
  const { uri } = await printToFileAsync({ ...page, ...paperSize(landscape) });
  return uri;
}
