import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { ErrorNotice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useEditorSummary } from '../../hooks/useEditorSummary';

const DESTINATIONS = {
  VerificationQueue: { icon: 'shield-checkmark-outline', tone: 'success' },
  ReportQueue: { icon: 'flag-outline', tone: 'warning' },
  DeletionQueue: { icon: 'trash-outline', tone: 'error' },
  EditorBlogs: { icon: 'newspaper-outline', tone: 'primary' },
  EditorForms: { icon: 'document-text-outline', tone: 'primary' },
  EditorActs: { icon: 'library-outline', tone: 'primary' },
  EditorMappings: { icon: 'swap-horizontal', tone: 'primary' },
  AuditLog: { icon: 'receipt-outline', tone: 'neutral' },
} as const;

interface DestinationRowProps {
  screen: keyof typeof DESTINATIONS;
  count?: number;
}

function DestinationRow({ screen, count }: DestinationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...DESTINATIONS[screen]}
      title={t(`verification.destinations.${screen}.title`)}
      subtitle={t(`verification.destinations.${screen}.subtitle`)}
      badgeCount={count}
      onPress={() => navigation.navigate(screen)}
    />
  );
}

export function EditorHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: summary, error, refetch } = useEditorSummary();

  return (
    <Screen>
      <GradientHeader
        hasBackButton
        title={t('verification.editorTitle')}
        subtitle={t('verification.editorSubtitle')}
      />
      <ScrollBody onRefresh={refetch}>
        <ErrorNotice error={error} />
        <SectionTitle title={t('verification.groups.queues')} />
        <RowGroup>
          <DestinationRow screen="VerificationQueue" count={summary?.pendingProfiles} />
          <DestinationRow screen="ReportQueue" count={summary?.openReports} />
          <DestinationRow screen="DeletionQueue" count={summary?.openDeletions} />
        </RowGroup>
        <SectionTitle title={t('verification.groups.library')} />
        <RowGroup>
          <DestinationRow screen="EditorBlogs" />
          <DestinationRow screen="EditorForms" />
          <DestinationRow screen="EditorActs" />
          <DestinationRow screen="EditorMappings" />
        </RowGroup>
        <SectionTitle title={t('verification.groups.records')} />
        <RowGroup>
          <DestinationRow screen="AuditLog" />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
