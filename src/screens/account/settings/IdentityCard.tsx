import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Pill } from '../../../components/ui/Pill';
import { Column, Row } from '../../../components/ui/Stack';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useOwnProfile } from '../../../hooks/useOwnProfile';
import type { Account } from '../../../stores/sessionStore';
import { ChangeEmailSheet } from './ChangeEmailSheet';
import { EditNameSheet } from './EditNameSheet';

export function IdentityCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile().data;
  const hasLargeText = useHasLargeText();
  const [editedField, setEditedField] = useState<'name' | 'email'>();
  const closeSheet = (): void => setEditedField(undefined);

  return (
    <Card>
      <Row gap="md">
        {!hasLargeText && <Avatar name={account.name} photoUrl={profile?.thumbnailUrl} />}
        <Column fill gap="xs">
          <Column>
            <AppText variant="heading">{account.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {account.email}
            </AppText>
          </Column>
          <Row wrap>
            <Pill label={t(`auth.roles.${account.role}`)} />
            {account.isEditor && <Pill tone="pending" label={t('account.editorBadge')} />}
          </Row>
        </Column>
        <IconButton
          variant="tinted"
          icon="create-outline"
          label={t('account.editName')}
          onPress={() => setEditedField('name')}
        />
      </Row>
      {editedField === 'name' && (
        <EditNameSheet
          account={account}
          onChangeEmail={() => setEditedField('email')}
          onClose={closeSheet}
        />
      )}
      {editedField === 'email' && <ChangeEmailSheet onClose={closeSheet} />}
    </Card>
  );
}
