import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './views';

const FIT_WIDTH = 0;

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});

export const PhonePdfView = ({
  uri,
  maxZoom,
  onPage,
  onError,
}: PdfViewProps) => (
  <Pdf
    source={{ uri }}
    trustAllCerts={false}
    fitPolicy={FIT_WIDTH}
    maxScale={maxZoom}
    onLoadComplete={total => onPage(1, total)}
    onPageChanged={onPage}
    onError={onError}
    style={styles.pdf}
  />
);
