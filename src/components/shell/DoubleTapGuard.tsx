import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { clearLastTap, useLastTapStore } from '../../stores/lastTapStore';

const DURATION_MS = 500;
const SIZE = 64;

/**
 * Briefly blocks touches around the last tap, so that the second half of a double tap cannot press
 * the button, backdrop or row that the first half rendered at that position.
 */
export function DoubleTapGuard(): ReactElement | null {
  const position = useLastTapStore((lastTap) => lastTap.position);

  useEffect(() => {
    if (!position) return undefined;
    const timer = setTimeout(clearLastTap, DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [position]);

  if (!position) return null;
  const [left, top] = [position.x - SIZE / 2, position.y - SIZE / 2];
  // React Native removes a view that has only layout styles unless `collapsable` is false.
  return (
    <View
      collapsable={false}
      style={{ position: 'absolute', left, top, width: SIZE, height: SIZE }}
    />
  );
}
