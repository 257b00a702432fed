import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, type ImageProps } from 'react-native';

interface RemoteImageProps extends Pick<ImageProps, 'resizeMode'> {
  uri: string;
}

/** Fills its parent. `Image` never retries, so a failed load is repeated on reconnection. */
export function RemoteImage({ uri, resizeMode }: RemoteImageProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (hasFailed) {
      return onlineManager.subscribe(isOnline => {
        if (isOnline) {
          setHasFailed(false);
          setRetryCount(count => count + 1);
        }
      });
    }
  }, [hasFailed]);

  // The key also stops a recycled list row from showing the previous row's image.
  return (
    <Image
      key={`${retryCount}:${uri}`}
      source={{ uri }}
      resizeMode={resizeMode}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
