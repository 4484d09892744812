import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CONTACT_METHOD_ICONS } from '../../constants/requests';
import type { ContactRequest } from '../../hooks/useRequests';
import { formatDateTime } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Stack';
import { RequestStatusPill } from './RequestStatusPill';

export function RequestTextCard({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const { preferredMethod } = request;
  return (
    <Card>
      <Row wrap style={styles.statusRow}>
        <RequestStatusPill status={request.status} />
        <AppText variant="caption" color="textSecondary">
          {formatDateTime(request.createdAt)}
        </AppText>
      </Row>
      <Column gap="xs">
        <AppText selectable role="heading" variant="heading">
          {request.subject}
        </AppText>
        <AppText selectable>{request.message}</AppText>
      </Column>
      {request.callerSide === 'user' && (
        <>
          <Divider />
          <IconLine
            icon={CONTACT_METHOD_ICONS[preferredMethod]}
            text={t('requests.detail.replyMethod', {
              method: t(`requests.methods.${preferredMethod}`),
            })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ statusRow: { justifyContent: 'space-between' } });
