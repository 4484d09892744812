import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/PagedList';
import { Sheet } from '../../../components/ui/Sheet';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import type { Quotation } from '../../../utils/quotations';
import type { Paragraph } from '../../../utils/scheduleParagraphs';
import { QuotationButtons } from './QuotationButtons';
import { StatuteParagraph } from './StatuteParagraph';

/** More characters than this above the target would push it off a phone's first screen. */
const MAX_PRECEDING_LENGTH = 250;

export interface ParagraphListProps {
  paragraphs: Paragraph[];
  /** The paragraph to mark. Long text before it is collapsed, so the heading's notices stay in view. */
  targetIndex?: number | null;
  heading: ReactElement;
  appendix: ReactElement;
  /** The deep link to the text. */
  link: string;
  getQuotation: (paragraphIndex: number) => Quotation;
}

export function ParagraphList({
  paragraphs,
  targetIndex,
  heading,
  appendix,
  link,
  getQuotation,
}: ParagraphListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [quotation, setQuotation] = useState<Quotation | null>(null);
  const preceding = paragraphs.slice(0, targetIndex ?? 0);
  const precedingLength = preceding.reduce((length, { text }) => length + text.length, 0);
  // The server's `targetIndex` can lie past the end of an older saved copy.
  const canCollapse =
    precedingLength > MAX_PRECEDING_LENGTH && preceding.length < paragraphs.length;
  const collapsedCount = canCollapse && !isExpanded ? preceding.length : 0;

  return (
    <>
      <CardList
        data={paragraphs.slice(collapsedCount)}
        renderItem={({ item, index }) => (
          <StatuteParagraph
            {...item}
            isMarked={collapsedCount + index === targetIndex}
            onQuote={() => setQuotation(getQuotation(collapsedCount + index))}
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            {heading}
            {collapsedCount > 0 && (
              <Button
                isCompact
                variant="tonal"
                icon="chevron-expand-outline"
                label={t('acts.showEarlierParagraphs', { count: collapsedCount })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </Column>
        }
        ListFooterComponent={appendix}
        contentContainerStyle={styles.page}
      />
      {quotation && (
        <Sheet
          title={quotation.name}
          onClose={() => setQuotation(null)}
          footer={
            <QuotationButtons quotation={quotation} link={link} onDone={() => setQuotation(null)} />
          }
        >
          <AppText color="textSecondary" numberOfLines={6}>
            {quotation.excerpt}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
});
