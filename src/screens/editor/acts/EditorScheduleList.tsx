import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';

interface EditorScheduleListProps {
  actId: string;
  isEdition: boolean;
  titles: string[];
}

/** Starts collapsed, since it stands above the sections. */
export function EditorScheduleList({ titles, ...target }: EditorScheduleListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const addRow = (
    <ListRow
      icon="add"
      title={t('editorActs.addSchedule')}
      onPress={() => navigation.navigate('NewSchedule', { ...target, scheduleTitles: titles })}
    />
  );
  if (titles.length === 0) return <RowGroup>{addRow}</RowGroup>;
  return (
    <RowGroup>
      <ListRow
        icon="grid-outline"
        title={t('editorActs.scheduleCount', { count: titles.length })}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        titles.map((title, scheduleIndex) => (
          <ListRow
            key={scheduleIndex}
            title={title}
            onPress={() => navigation.navigate('EditorSchedule', { ...target, scheduleIndex })}
          />
        ))}
      {isExpanded && addRow}
    </RowGroup>
  );
}
