import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { ChoiceBar } from '../../components/ui/ChoiceBar';
import type { ScreenProps } from '../../navigation/types';
import { ReportList } from './report/ReportList';
import { SuspendedAccountList } from './report/SuspendedAccountList';

const STATUSES = ['open', 'upheld', 'dismissed'] as const;
const LISTS = [...STATUSES, 'suspended'] as const;

export function ReportQueueScreen({ route: { params } }: ScreenProps<'ReportQueue'>): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>(params?.status ?? 'open');
  return (
    <Screen>
      <TopBar
        title={t('moderation.reportQueue.title')}
        subtitle={params && t('moderation.reportQueue.aboutOrFrom', { name: params.name })}
      />
      <ChoiceBar
        options={params ? STATUSES : LISTS}
        value={list}
        getLabel={(option) => t(`moderation.reportQueue.statuses.${option}`)}
        onChange={setList}
      />
      {list === 'suspended' ? (
        <SuspendedAccountList />
      ) : (
        <ReportList key={list} status={list} accountId={params?.accountId} />
      )}
    </Screen>
  );
}
