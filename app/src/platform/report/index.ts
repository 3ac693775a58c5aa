import * as fileSystem from 'expo-file-system';
import * as print from 'expo-print';
import * as sharing from 'expo-sharing';
import { createPdfSharing } from './pdfSharing';

const { sharePdf, removePdfs } = createPdfSharing({ print, sharing, fileSystem });

// A file that cannot be removed must not keep the app from starting.
Promise.resolve().then(removePdfs).catch(console.error);

export { sharePdf };
