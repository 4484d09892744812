import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { splitByRanges, type TextRange } from '../../utils/textRanges';
import { AppText, type AppTextProps } from '../ui/AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  ranges: readonly TextRange[];
}

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText {...props}>
      {splitByRanges(text, ranges).map((span) =>
        span.range ? (
          <Text
            key={span.range.start}
            style={{ color: colors.text, backgroundColor: colors.highlight }}
          >
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </AppText>
  );
}
