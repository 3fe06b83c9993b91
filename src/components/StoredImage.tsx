import { useEffect, useState, type ReactNode } from 'react';
import { Image, View, type ImageProps } from 'react-native';
import { useStores } from '../storage/StoresContext';

interface StoredImageProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  /** A file of `storedFiles`. */
  fileName: string;
  /** The accessible name. Omit it for a decorative image. */
  label?: string;
}

/** `style` must give the image its size. */
export function StoredImage({
  fileName,
  label,
  ...imageProps
}: StoredImageProps): ReactNode {
  const { services, storedFiles } = useStores();
  const [source, setSource] = useState<{ fileName: string; uri: string }>();

  useEffect(() => {
    let isCurrent = true;
    void services.files
      .getFileUri(storedFiles.getPath(fileName))
      .then(uri => isCurrent && setSource({ fileName, uri }));
    return () => {
      isCurrent = false;
    };
  }, [fileName, services, storedFiles]);

  if (source?.fileName !== fileName) {
    return <View style={imageProps.style} />;
  }
  return (
    <Image
      source={{ uri: source.uri }}
      accessible={Boolean(label)}
      aria-label={label}
      {...imageProps}
    />
  );
}
