import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { TopBar } from '../../../components/layout/TopBar';
import { IconButton } from '../../../components/ui/IconButton';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet } from '../../../components/ui/Sheet';
import type { Act } from '../../../services/acts/types';
import { setTextSize, useTextSizeStore, type TextSize } from '../../../stores/readingStore';
import { FindButton } from './FindButton';
import { ParagraphList, type ParagraphListProps } from './ParagraphList';

const TEXT_SIZE_IDS: TextSize[] = ['small', 'medium', 'large', 'largest'];

function TextSizeButton(): ReactElement {
  const { t } = useTranslation();
  const textSize = useTextSizeStore((state) => state.textSize);
  const [isOpen, setIsOpen] = useState(false);
  const options = TEXT_SIZE_IDS.map((id) => ({ id, label: t(`acts.textSizes.${id}`) }));
  return (
    <>
      <IconButton icon="text-outline" label={t('acts.textSize')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('acts.textSize')} onClose={() => setIsOpen(false)}>
          <SegmentedControl
            label={t('acts.textSize')}
            options={options}
            value={textSize}
            onChange={setTextSize}
          />
        </Sheet>
      )}
    </>
  );
}

interface ReaderFrameProps extends ParagraphListProps {
  act: Act;
  /** "Section 138", which stays in view when the heading has scrolled away. */
  name: string;
  /** Identifies the text. A new one starts at the top. */
  textKey: string;
  /** How far through the act the text is, from 0 to 1. */
  fraction: number;
  action?: ReactNode;
  footer?: ReactNode;
}

/** The page on which a section or a schedule is read. */
export function ReaderFrame({
  act,
  name,
  textKey,
  fraction,
  action,
  footer,
  ...listProps
}: ReaderFrameProps): ReactElement {
  const { t } = useTranslation();
  const [shortName] = act.shortNames;
  const actions = (
    <>
      <FindButton actId={act.id} />
      <TextSizeButton />
      {action}
    </>
  );
  return (
    <Screen background="surface">
      <TopBar title={shortName ?? act.name} subtitle={name} actions={actions} />
      <ProgressBar
        color="accent"
        height={3}
        fraction={fraction}
        label={t('acts.readingProgress')}
      />
      <ParagraphList key={`${textKey} ${listProps.targetIndex ?? ''}`} {...listProps} />
      {footer}
    </Screen>
  );
}
