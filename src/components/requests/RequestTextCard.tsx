import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CONTACT_METHOD_ICONS } from '../../constants/requests';
import type { ContactRequest } from '../../hooks/useRequests';
import { formatDateTime } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { listStatusPills } from './statusPills';

export function RequestTextCard({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const { preferredMethod } = request;
  const { phone } = request.requester;
  return (
    <Card>
      <Row wrap>
        {listStatusPills(request, t).map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
        <AppText variant="caption" color="textSecondary" style={styles.date}>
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
            text={
              phone
                ? t('requests.detail.replyByPhone', {
                    phone: formatIncompletePhoneNumber(phone).replaceAll(' ', '\u00A0'),
                  })
                : t('requests.detail.replyMethod', {
                    method: t(`requests.methods.${preferredMethod}`),
                  })
            }
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ date: { marginLeft: 'auto' } });
