import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { IconLine } from '../../../components/ui/IconLine';
import { Column, Row } from '../../../components/ui/Stack';

interface AccountSummaryProps {
  account: { name: string; email: string; role: 'user' | 'advocate' };
  /** Further lines, below the email. */
  children?: ReactNode;
}

export function AccountSummary({ account, children }: AccountSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar name={account.name} />
      <Column fill>
        <AppText variant="subheading">{account.name}</AppText>
        <IconLine icon="person-outline" text={t(`requests.sides.${account.role}`)} />
        <IconLine icon="mail-outline" text={account.email} />
        {children}
      </Column>
    </Row>
  );
}
