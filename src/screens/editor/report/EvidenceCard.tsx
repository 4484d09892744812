import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageBubble } from '../../../components/requests/MessageBubble';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Column } from '../../../components/ui/Stack';
import type { ReportDetail } from '../../../hooks/useReports';
import { translatePresets } from '../../../i18n/translatePresets';
import { formatRecentDate } from '../../../utils/formatDate';

/** Shows the conversation as the reporter saw it. */
export function EvidenceCard({ report }: { report: ReportDetail }): ReactElement {
  const { t } = useTranslation();
  const { evidence, reporter, reported } = report;
  if (!evidence)
    return (
      <Notice icon="lock-closed-outline" message={t('moderation.reportQueue.evidenceClosed')} />
    );

  const entries = [
    { senderSide: 'user', text: evidence.message, label: t('requests.detail.title') },
    {
      senderSide: 'advocate',
      text: translatePresets(evidence.declineNote ?? ''),
      label: t('requests.statuses.declined'),
    },
    ...evidence.messages.map((message) => ({
      ...message,
      label: formatRecentDate(message.createdAt),
    })),
  ];

  return (
    <Card>
      <Column>
        <SectionTitle title={t('moderation.reportQueue.evidence')} />
        <AppText color="textSecondary">{evidence.subject}</AppText>
      </Column>
      {entries.map(({ senderSide, text, label }, index) => {
        const sender = senderSide === reporter.side ? reporter : reported;
        return text ? (
          <MessageBubble
            key={index}
            variant={sender === reporter ? 'sent' : 'received'}
            senderName={sender.name}
            text={text}
            caption={`${sender.name} · ${label}`}
          />
        ) : null;
      })}
    </Card>
  );
}
