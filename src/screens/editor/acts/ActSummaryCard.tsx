import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActDatePill } from '../../../components/acts/ActDatePill';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Stack';
import type { EditorActSummary } from '../../../hooks/useEditorActs';
import type { EditorActParams } from '../../../navigation/routes/editorActs';

interface ActSummaryCardProps {
  act: EditorActSummary;
  /** Set if the card shows a pending edition. */
  edition?: EditorActParams['ActDetails']['edition'];
  /** More buttons. */
  children?: ReactNode;
}

export function ActSummaryCard({ act, edition, children }: ActSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditionOnly = edition && act.published;
  return (
    <Card>
      <AppText variant="heading">{act.fullTitle}</AppText>
      <Row wrap>
        <Pill label={t(`acts.unitCount.${act.unitName}`, { count: act.sectionCount })} />
        {!edition && (
          <Pill
            tone={act.published ? 'success' : 'neutral'}
            label={t(act.published ? 'blogs.editorial.published' : 'blogs.editorial.draft')}
          />
        )}
        {act.status === 'repealed' && <Pill tone="warning" label={t('acts.status.repealed')} />}
        <ActDatePill asOfDate={act.asOfDate} />
      </Row>
      {!isEditionOnly && (
        <AppText color="textSecondary">
          {act.shortDescription || t('editorActs.detailsHint')}
        </AppText>
      )}
      <Button
        isCompact
        variant="tonal"
        icon="create-outline"
        label={t(isEditionOnly ? 'editorActs.editionDetails' : 'editorActs.details')}
        onPress={() => navigation.navigate('ActDetails', { actId: act.id, edition })}
      />
      {children}
    </Card>
  );
}
