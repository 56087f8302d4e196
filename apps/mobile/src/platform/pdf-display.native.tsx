import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { outgoingFolder } from './outgoing-folder';
import type { PdfDisplay } from './pdf-display.types';

const GRANT_READ_URI_PERMISSION = 1;

/** Viewers go by the extension, which a kept file lacks. */
function copyAsPdf(uri: string): File {
  outgoingFolder().create({ idempotent: true });
  const copy = new File(outgoingFolder(), 'bon.pdf');
  new File(uri).copySync(copy, { overwrite: true });
  return copy;
}

/** WebKit draws PDFs itself, with all pages and pinch to zoom. */
function WebKitPdf({ uri }: { readonly uri: string }): ReactNode {
  const [copyUri, setCopyUri] = useState<string>();
  useEffect(() => {
    const copy = copyAsPdf(uri);
    setCopyUri(copy.uri);
    return () => {
      if (copy.exists) copy.delete();
    };
  }, [uri]);

  return (
    copyUri && (
      <WebView
        source={{ uri: copyUri }}
        allowingReadAccessToURL={copyUri}
        originWhitelist={['file://*']}
        javaScriptEnabled={false}
      />
    )
  );
}

/** Android's web view draws no PDFs. Rejects if she has no viewer. The copy stays, since a viewer reads it late. */
async function openInViewer(uri: string): Promise<void> {
  const copy = copyAsPdf(uri);
  await startActivityAsync('android.intent.action.VIEW', {
    data: copy.contentUri,
    type: 'application/pdf',
    flags: GRANT_READ_URI_PERMISSION,
  });
}

export const pdfDisplay: PdfDisplay =
  Platform.OS === 'ios' ? { way: 'own-view', View: WebKitPdf } : { way: 'other-app', open: openInViewer };
