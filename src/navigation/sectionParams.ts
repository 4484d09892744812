import type { SectionHit } from '../hooks/useLibrarySearch';
import type { StackParams } from './types';

export function getHitReaderParams({
  actId,
  id,
  paragraphIndex,
}: SectionHit): StackParams['SectionReader'] {
  return { actId, sectionId: id, paragraphIndex };
}
