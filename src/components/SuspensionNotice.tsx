import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../hooks/useAuth';
import { usePrivacyNotice } from '../hooks/usePrivacyNotice';
import { openTab } from '../navigation/actions';
import { Footer } from './layout/Screen';
import { Notice } from './ui/Notice';

const APPEARANCE = { tone: 'error', icon: 'ban-outline' } as const;

/** Says what the signed-in account's suspension prevents, and whom to contact. */
export function SuspensionNotice(): ReactElement {
  const { t } = useTranslation();
  const role = useAccount()?.role ?? 'user';
  const contact = usePrivacyNotice().data?.grievanceContact;
  const effect = t(`moderation.ownSuspension.effects.${role}`);
  return (
    <Notice
      {...APPEARANCE}
      title={t('moderation.ownSuspension.title')}
      message={contact ? `${effect} ${t('moderation.ownSuspension.appeal', { contact })}` : effect}
    />
  );
}

/** The short form for a footer, which does not scroll. It opens Account for the full notice. */
export function SuspensionLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...APPEARANCE}
      title={t('moderation.ownSuspension.title')}
      message={t('moderation.ownSuspension.howToAppeal')}
      onPress={() => openTab('Account')}
    />
  );
}

/** Replaces a screen's actions while the signed-in account is suspended. */
export function SuspensionFooter(): ReactElement {
  return (
    <Footer>
      <SuspensionLink />
    </Footer>
  );
}
