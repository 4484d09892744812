import type { ReactElement } from 'react';

import type { LegalForm } from '../../stores/formDownloadStore';
import { IconTile } from '../ui/IconTile';

export function FileTypeTile({ fileType }: Pick<LegalForm, 'fileType'>): ReactElement {
  return <IconTile text={fileType.toUpperCase()} tone={fileType === 'pdf' ? 'error' : 'info'} />;
}

/** Names a form for screen readers. Its PDF and its DOCX may share one title. */
export function getFormLabel({ title, fileType }: Pick<LegalForm, 'title' | 'fileType'>): string {
  return `${title}, ${fileType.toUpperCase()}`;
}
