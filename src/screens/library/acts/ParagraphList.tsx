import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/PagedList';
import { Sheet } from '../../../components/ui/Sheet';
import { Column, Row } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import {
  getEarlierStartIndex,
  getInitialStartIndex,
  listRuleOpening,
} from '../../../utils/paragraphWindow';
import type { Quotation } from '../../../utils/quotations';
import type { Paragraph } from '../../../utils/scheduleParagraphs';
import { QuotationButtons } from './QuotationButtons';
import { StatuteParagraph } from './StatuteParagraph';
import { useTargetScroll } from './useTargetScroll';

export interface ParagraphListProps {
  paragraphs: Paragraph[];
  /** The paragraph to mark. Long text before it is collapsed, so the heading's notices stay in view. */
  targetIndex?: number | null;
  /** Further paragraphs to mark. */
  markedIndexes?: (number | null)[];
  renderHeading: (noticesRef: Ref<View>) => ReactElement;
  appendix: ReactElement;
  /** The deep link to the text. */
  link: string;
  getQuotation: (paragraphIndex: number) => Quotation;
}

export function ParagraphList({
  paragraphs,
  targetIndex,
  markedIndexes = [],
  renderHeading,
  appendix,
  link,
  getQuotation,
}: ParagraphListProps): ReactElement {
  const { t } = useTranslation();
  const [expandedIndex, setExpandedIndex] = useState<number>();
  const [quotation, setQuotation] = useState<Quotation | null>(null);
  const { listRef, noticesRef, targetProps } = useTargetScroll<Paragraph>();
  const layout = useIsCompactLayout() ? 'compact' : 'regular';
  const startIndex = expandedIndex ?? getInitialStartIndex(paragraphs, targetIndex ?? 0, layout);
  const earlierIndex = getEarlierStartIndex(paragraphs, startIndex);
  const ruleOpening = listRuleOpening(paragraphs, startIndex);

  function renderParagraph(paragraph: Paragraph, index: number): ReactElement {
    return (
      <View key={index} {...(index === targetIndex && targetProps)}>
        <StatuteParagraph
          {...paragraph}
          isMarked={index === targetIndex || markedIndexes.includes(index)}
          onQuote={() => setQuotation(getQuotation(index))}
        />
      </View>
    );
  }

  const earlierCount = startIndex - earlierIndex - ruleOpening.length;
  const expansionButtons = startIndex > 0 && (
    <Row wrap>
      <Button
        isCompact
        variant="tonal"
        icon="chevron-expand-outline"
        label={t('acts.showEarlierParagraphs', { count: earlierCount })}
        onPress={() => setExpandedIndex(earlierIndex)}
      />
      {earlierIndex > 0 && ruleOpening.length === 0 && (
        <Button
          isCompact
          variant="text"
          label={t('acts.showAll')}
          onPress={() => setExpandedIndex(0)}
        />
      )}
    </Row>
  );

  return (
    <>
      <CardList
        ref={listRef}
        data={paragraphs.slice(startIndex)}
        renderItem={({ item, index }) => renderParagraph(item, startIndex + index)}
        ListHeaderComponent={
          <Column gap="md">
            {renderHeading(noticesRef)}
            {ruleOpening.map((paragraph, index) =>
              renderParagraph(paragraph, earlierIndex + index),
            )}
            {expansionButtons}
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
