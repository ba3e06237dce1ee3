import { Image, StyleSheet } from 'react-native';
import type { RemoteImageProps } from './views';

export const PhoneRemoteImage = ({
  uri,
  authorization,
  fit,
  onError,
}: RemoteImageProps) => (
  <Image
    // Android drops the headers unless the source is an array.
    source={[{ uri, headers: { authorization } }]}
    style={StyleSheet.absoluteFill}
    resizeMode={fit}
    // An image shown whole can be zoomed, so it keeps all its pixels.
    resizeMethod={fit === 'cover' ? 'resize' : 'none'}
    onError={onError}
    accessibilityIgnoresInvertColors
  />
);
