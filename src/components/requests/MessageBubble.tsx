import type { ReactElement } from 'react';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';

interface MessageBubbleProps {
  variant: 'received' | 'sent' | 'unsent';
  /** Spoken by screen readers, for which the bubble's side and colour mean nothing. */
  senderName: string;
  text: string;
  caption?: string;
}

export function MessageBubble({
  variant,
  senderName,
  text,
  caption,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const isSent = variant === 'sent';
  return (
    <Column
      accessible
      aria-label={[senderName, text, caption].filter(Boolean).join(', ')}
      style={[styles.bubble, styles[variant]]}
    >
      <AppText selectable color={isSent ? 'onPrimary' : 'text'}>
        {text}
      </AppText>
      {caption ? (
        <AppText
          variant="caption"
          color={isSent ? 'primaryTint' : 'textSecondary'}
          style={styles.caption}
        >
          {caption}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  sent: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
  unsent: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primaryTint,
  },
  caption: { alignSelf: 'flex-end', fontSize: 12 },
}));
