import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActSection } from '../../services/acts/types';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';

const NOTICE_TONES = { struck_down: 'error', not_in_force: 'warning', other: 'info' } as const;

type NoticeProps = Pick<ActSection, 'notice'>;

export function SectionNotice({ notice }: NoticeProps): ReactElement | null {
  const { t } = useTranslation();
  return (
    notice && (
      <Notice
        tone={NOTICE_TONES[notice.kind]}
        title={t(`acts.notices.${notice.kind}`)}
        message={notice.text}
      />
    )
  );
}

export function SectionNoticePill({ notice }: NoticeProps): ReactElement | null {
  const { t } = useTranslation();
  return (
    notice && <Pill tone={NOTICE_TONES[notice.kind]} label={t(`acts.notices.${notice.kind}`)} />
  );
}
