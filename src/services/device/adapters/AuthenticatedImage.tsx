import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { AuthenticatedImageProps } from '../types';

export default function AuthenticatedImage({
  file,
  ...imageProps
}: AuthenticatedImageProps): ReactElement {
  // On Android, React Native 0.86 sends `headers` only when `source` is an array.
  return <Image accessible source={[{ uri: file.url, headers: file.headers }]} {...imageProps} />;
}
