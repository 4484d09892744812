import { useWindowDimensions } from 'react-native';

/** The least window width, divided by the font scale, that fits a long word beside a row's icon. */
const MIN_SCALED_WIDTH = 220;

/** Whether the phone's text is so large that it needs the whole width of a row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
