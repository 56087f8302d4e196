import { MAX_PDF_PAGES } from '@childminder/core/receipts';
import type { Receipt } from '@childminder/core/records';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { pdfDisplay } from '@/platform/pdf-display';
import { Button, CONTENT_WIDTH, Columns, Notice, space, useText } from '@/ui';
import { FullScreen } from './full-screen';
import { receiptsText } from './text';
import { usePages } from './use-pages';

const MAX_ZOOM = 4;

interface ViewerProps {
  readonly receipt: Receipt;
  readonly uri: string;
  readonly onClose: () => void;
}

function Page({
  uri,
  width,
  label,
}: {
  readonly uri: string;
  readonly width: number;
  readonly label: string;
}): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    Image.getSize(uri, (pixelsWide, pixelsHigh) => setAspectRatio(pixelsWide / pixelsHigh));
  }, [uri]);
  // Android would otherwise decode a large photo at half its size or less, and zooming in would show no more.
  return (
    <Image
      alt={label}
      accessibilityLabel={label}
      source={{ uri }}
      resizeMethod="none"
      resizeMode="contain"
      style={{ width, aspectRatio }}
    />
  );
}

/** Zooms by button, which works with one hand. iOS also zooms by pinching. */
function PagesViewer({ receipt, uri, onClose }: ViewerProps): ReactNode {
  const t = useText(receiptsText);
  const pages = usePages(receipt, uri, MAX_PDF_PAGES);
  const [zoom, setZoom] = useState(1);
  const width = zoom * Math.min(useWindowDimensions().width, CONTENT_WIDTH);

  const zoomButtons = (
    <Columns>
      <Button
        look="secondary"
        icon={ZoomOut}
        label={t.view.zoomOut}
        disabled={zoom === 1}
        onPress={() => setZoom(zoom - 1)}
      />
      <Button
        look="secondary"
        icon={ZoomIn}
        label={t.view.zoomIn}
        disabled={zoom === MAX_ZOOM}
        onPress={() => setZoom(zoom + 1)}
      />
    </Columns>
  );
  return (
    <FullScreen title={t.receipt} onClose={onClose} footer={zoomButtons}>
      {pages.hasFailed && <Notice tone="warning" text={t.view.undrawable} />}
      <ScrollView tabIndex={0} maximumZoomScale={MAX_ZOOM}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.pages}>
          {pages.uris.map((page, index) => (
            <Page key={page} uri={page} width={width} label={t.view.page(index + 1)} />
          ))}
        </ScrollView>
      </ScrollView>
    </FullScreen>
  );
}

export function ReceiptViewer(props: ViewerProps): ReactNode {
  const t = useText(receiptsText);
  if (props.receipt.mimeType !== 'application/pdf' || pdfDisplay.way !== 'own-view')
    return <PagesViewer {...props} />;
  return (
    <FullScreen title={t.receipt} onClose={props.onClose}>
      <pdfDisplay.View uri={props.uri} />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'column', flexGrow: 1, alignItems: 'center', gap: space.sm },
});
