import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActPills } from '../../../components/acts/ActPills';
import { ContinueReadingCard } from '../../../components/acts/ContinueReadingCard';
import { RepealBanner } from '../../../components/acts/RepealBanner';
import { WithdrawnActNotice } from '../../../components/acts/WithdrawnActNotice';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Disclosure } from '../../../components/ui/Disclosure';
import { Column } from '../../../components/ui/Stack';
import type { Act } from '../../../services/acts/types';
import { useReadingPositionStore } from '../../../stores/readingStore';
import { NoteList } from './NoteList';

interface ActOverviewProps {
  act: Act;
  /** Offers Continue reading. */
  showsPosition: boolean;
}

export function ActOverview({ act, showsPosition }: ActOverviewProps): ReactElement {
  const { t } = useTranslation();
  const position = useReadingPositionStore((state) =>
    state.positions.find(({ actId }) => actId === act.id),
  );
  const { actNumber, source, statementOfObjects } = act;
  const facts = [
    actNumber && t('acts.actNumber', { number: actNumber }),
    act.longTitle,
    act.preamble,
    ...act.notes,
    source && t('acts.source', { source }),
  ].filter((fact): fact is string => Boolean(fact));

  return (
    <Column gap="md">
      <Card>
        <AppText variant="title">{act.fullTitle}</AppText>
        <ActPills act={act} />
        {act.shortDescription ? (
          <AppText color="textSecondary">{act.shortDescription}</AppText>
        ) : null}
        <WithdrawnActNotice actId={act.id} />
        <RepealBanner act={act} />
        {facts.length > 0 && (
          <Disclosure title={t('acts.aboutAct')}>
            <NoteList notes={facts} />
          </Disclosure>
        )}
        {statementOfObjects ? (
          <Disclosure title={t('acts.statementOfObjects')}>
            <NoteList notes={statementOfObjects.split('\n')} />
          </Disclosure>
        ) : null}
      </Card>
      {showsPosition && position && (
        <ContinueReadingCard position={position} caption={t('acts.continueReading')} />
      )}
    </Column>
  );
}
