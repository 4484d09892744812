import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type AccessibilityActionEvent } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { composeEmail, dialPhone, openExternalUrl } from '../../services/openExternalUrl';
import { findMessageLinks, type MessageLink } from '../../utils/findMessageLinks';
import { splitByRanges } from '../../utils/textRanges';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';

interface MessageBubbleProps {
  variant: 'received' | 'sent' | 'unsent';
  /** Spoken by screen readers, for which the bubble's side and colour mean nothing. */
  senderName: string;
  text: string;
  caption?: string;
  /** Makes phone numbers, email addresses and web addresses tappable. */
  hasLinks?: boolean;
}

function openLink({ kind, target }: MessageLink): void {
  const openTarget = { phone: dialPhone, email: composeEmail, web: openExternalUrl }[kind];
  openTarget(target);
}

export function MessageBubble({
  variant,
  senderName,
  text,
  caption,
  hasLinks = false,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSent = variant === 'sent';
  const links = useMemo(() => (hasLinks ? findMessageLinks(text) : []), [hasLinks, text]);

  // A screen reader focuses the bubble as one element, so each link is also an action of it.
  const linkActions = links.map(({ kind, start, end }, index) => ({
    name: String(index),
    label: t(`conversation.linkActions.${kind}`, { target: text.slice(start, end) }),
  }));

  function runLinkAction({ nativeEvent }: AccessibilityActionEvent): void {
    const link = links[Number(nativeEvent.actionName)];
    if (link) openLink(link);
  }

  return (
    <Column
      accessible
      aria-label={[senderName, text, caption].filter(Boolean).join(', ')}
      accessibilityActions={linkActions}
      onAccessibilityAction={runLinkAction}
      style={[styles.bubble, styles[variant]]}
    >
      <AppText selectable color={isSent ? 'onPrimary' : 'text'}>
        {splitByRanges(text, links).map(({ text: spanText, range: link }) =>
          link ? (
            <Text
              key={link.start}
              accessibilityRole="link"
              onPress={() => openLink(link)}
              style={styles.link}
            >
              {spanText}
            </Text>
          ) : (
            spanText
          ),
        )}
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
  link: { textDecorationLine: 'underline' },
  caption: { alignSelf: 'flex-end', fontSize: 12 },
}));
