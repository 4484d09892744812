import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { listPageItems } from '../../../hooks/usePagedQuery';
import { useInbox } from '../../../hooks/useRequestLists';
import { needsAnswer } from '../../../utils/requestState';

export function UnansweredRequestsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, hasNextPage } = useInbox('pending', '');
  // An answered request stays in the cached list until that is reloaded.
  const count = listPageItems(data).filter(needsAnswer).length;
  if (count === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon="file-tray-full-outline"
        title={t(hasNextPage ? 'requests.list.manyUnanswered' : 'requests.list.unanswered', {
          count,
        })}
        onPress={() => navigation.navigate('Inbox', { filter: 'pending' })}
      />
    </RowGroup>
  );
}
