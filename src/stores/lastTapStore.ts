import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { create } from 'zustand';

interface LastTap {
  /** Where DoubleTapGuard blocks touches, or null once it has expired. */
  position: { x: number; y: number } | null;
}

export const useLastTapStore = create<LastTap>(() => ({ position: null }));

/** Records nothing for a press without a position, such as a screen reader's. */
export function recordTap(event?: GestureResponderEvent): void {
  const { pageX, pageY }: Partial<NativeTouchEvent> = event?.nativeEvent ?? {};
  if (pageX && pageY) useLastTapStore.setState({ position: { x: pageX, y: pageY } });
}

export function clearLastTap(): void {
  useLastTapStore.setState({ position: null });
}
