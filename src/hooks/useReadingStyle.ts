import type { TextStyle } from 'react-native';

import { TEXT_VARIANTS } from '../constants/theme';
import { TEXT_SIZES, useTextSizeStore } from '../stores/readingStore';

const LINE_HEIGHT_RATIO = TEXT_VARIANTS.reading.lineHeight / TEXT_VARIANTS.reading.fontSize;

/** The reader's chosen size for statute text. */
export function useReadingStyle(): TextStyle {
  const fontSize = useTextSizeStore((state) => TEXT_SIZES[state.textSize]);
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}
