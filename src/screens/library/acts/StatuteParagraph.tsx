import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { RADII, SPACING } from '../../../constants/theme';
import { useReadingStyle } from '../../../hooks/useReadingStyle';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import type { Paragraph } from '../../../utils/scheduleParagraphs';
import { splitByRanges } from '../../../utils/textRanges';
import { TableRow } from './TableRow';
import { useReaderNavigation } from './useReaderNavigation';

const ASIDE_KINDS: Paragraph['kind'][] = ['explanation', 'exception', 'illustration'];

/** A word joiner keeps the dash that ends a lead-in from wrapping to a line of its own. */
function attachDashes(text: string): string {
  return text.replaceAll('—', '\u2060—');
}

function LinkedText({ text, links = [] }: Pick<Paragraph, 'text' | 'links'>): ReactElement {
  const styles = useStyles();
  const { openSection } = useReaderNavigation();
  return (
    <AppText variant="reading" style={useReadingStyle()}>
      {splitByRanges(text, links).map(({ text: spanText, range: link }) => {
        if (!link) return attachDashes(spanText);
        const { start, actId, actTitle, sectionId } = link;
        return (
          <Text
            key={start}
            role="link"
            style={styles.link}
            onPress={() => openSection({ actId, actTitle, sectionId })}
          >
            {spanText}
          </Text>
        );
      })}
    </AppText>
  );
}

interface StatuteParagraphProps extends Paragraph {
  isMarked: boolean;
  onQuote: () => void;
}

export function StatuteParagraph({
  text,
  kind,
  cells,
  entry,
  opensRule,
  depth = 0,
  links,
  isMarked,
  onQuote,
}: StatuteParagraphProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const quoteButton = (
    <View style={styles.quoteButton}>
      <IconButton
        icon="copy-outline"
        color={colors.primary}
        label={t('acts.copyOrShare', { name: entry?.provision ?? cells?.[0]?.text ?? '' })}
        onPress={onQuote}
      />
    </View>
  );

  if (cells) return <TableRow cells={cells} isMarked={isMarked} action={quoteButton} />;
  if (kind === 'caption') {
    return (
      <AppText role="heading" variant="label" color="textSecondary">
        {text}
      </AppText>
    );
  }
  const rule = opensRule ? entry : undefined;
  const [bodyText] = rule ? rule.body.split('\n') : [text];
  return (
    // An accessible container would hide the links and the button from screen readers.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onQuote}
      style={[
        { marginLeft: depth * SPACING.lg },
        rule && styles.rule,
        ASIDE_KINDS.includes(kind) && styles.aside,
        isMarked && styles.marked,
      ]}
    >
      {rule && (
        <Row>
          <AppText role="heading" variant="heading" style={styles.ruleHeading}>
            {`${rule.provision}. ${rule.heading}`}
          </AppText>
          {quoteButton}
        </Row>
      )}
      {bodyText ? <LinkedText text={bodyText} links={links} /> : null}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  aside: { paddingLeft: SPACING.md, borderLeftWidth: 3, borderLeftColor: colors.divider },
  marked: {
    padding: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderTopRightRadius: RADII.field,
    borderBottomRightRadius: RADII.field,
    backgroundColor: colors.inset,
  },
  rule: { marginTop: SPACING.sm },
  ruleHeading: { flex: 1 },
  quoteButton: { marginRight: -SPACING.md },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
