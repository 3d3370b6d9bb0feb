import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import type { AuthenticatedImageProps } from '../../../src/services/device/types';
import { downloadBlob } from './downloadBlob';

/** An `<img>` cannot send headers, so the image is downloaded into an object URL. */
export default function AuthenticatedImage({
  file,
  onLoad,
  onError,
  ...imageProps
}: AuthenticatedImageProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);
  const downloadImage = useEffectEvent(() => downloadBlob(file));
  const notifyLoad = useEffectEvent(() => onLoad?.());
  const notifyError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let isCurrent = true;
    let createdUrl = '';

    downloadImage().then(
      blob => {
        if (isCurrent) {
          createdUrl = URL.createObjectURL(blob);
          setObjectUrl(createdUrl);
          notifyLoad();
        }
      },
      () => {
        if (isCurrent) {
          notifyError();
        }
      },
    );

    return () => {
      isCurrent = false;
      setObjectUrl(null);
      URL.revokeObjectURL(createdUrl);
    };
  }, [file.url]);

  return objectUrl ? (
    <Image source={{ uri: objectUrl }} {...imageProps} />
  ) : (
    <View style={imageProps.style} />
  );
}
