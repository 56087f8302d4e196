import { PAGE, reportPage } from '@childminder/core/report-layout';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { PrintReport } from './print-report.types';

const { width, height, margin } = PAGE;

export const printReport: PrintReport = async (report) => {
  // iOS takes its margins as an option, and Android from the page's CSS.
  const pageCss = Platform.OS === 'android' ? `@page{margin:${margin}pt}` : '';
  const { uri } = await printToFileAsync({
    html: reportPage(report, pageCss),
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise enlarge the text with her font size setting.
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
};
