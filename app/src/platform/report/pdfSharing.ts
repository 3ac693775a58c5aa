import type * as FileSystem from 'expo-file-system';
import type * as Print from 'expo-print';
import type * as Sharing from 'expo-sharing';
import { A4 } from '../../features/report/document/paper';
import type { Shell } from '../../shell';
import { CACHE_DIRECTORIES, removeCacheDirectory } from '../cacheDirectories';

interface Libraries {
  print: Pick<typeof Print, 'printToFileAsync'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;
}

const { width, height, margin } = A4;
const PAPER: Print.FilePrintOptions = {
  width,
  height,
  // For iOS. Android takes the margins from the document's `@page` rule.
  margins: { top: margin, right: margin, bottom: margin, left: margin },
  // For Android, which would otherwise print at the phone's text size.
  textZoom: 100,
};

/**
 * A PDF is removed at the next launch or the next report. It cannot go when the share sheet closes:
 * on Android, the app that receives it may read it later.
 */
export function createPdfSharing({ print, sharing, fileSystem }: Libraries) {
  const removePdfs = () => removeCacheDirectory(fileSystem, CACHE_DIRECTORIES.print);

  const sharePdf: Shell['sharePdf'] = async ({ html, fileName }) => {
    removePdfs();
    const { uri } = await print.printToFileAsync({ ...PAPER, html });
    const pdf = new fileSystem.File(uri);
    pdf.rename(fileName);
    await sharing.shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  };

  return { sharePdf, removePdfs };
}
