import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { getRequestHeaders, resolveApiUrl } from '../../services/api/client';

interface ApiImageProps extends Omit<ImageProps, 'source'> {
  /** Relative to the API's address. */
  url: string;
}

/** An image that needs the session. React Native's own Image drops its headers on Android. */
export function ApiImage({ url, ...props }: ApiImageProps): ReactElement {
  return <Image {...props} source={{ uri: resolveApiUrl(url), headers: getRequestHeaders() }} />;
}
