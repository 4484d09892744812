import type { ItemOf, ResponseOf } from '../api/types';

export type ActSummary = ItemOf<'GET /acts'>;
export type ActDocument = ResponseOf<'GET /acts/{id}/sections'>;
export type Act = ActDocument['act'];
export type ActSection = ActDocument['items'][number];
export type Schedule = ActDocument['schedules'][number];

export type SectionEntry = Pick<ActSection, 'id' | 'number' | 'heading' | 'isRepealed' | 'notice'>;

/** An act without its text: enough for the contents screen. */
export interface ActOutline {
  act: Act;
  chapters: ActDocument['chapters'];
  sections: SectionEntry[];
  scheduleTitles: string[];
}

/** A readable act, held in files or in memory. Its text is read in chunks, on demand. */
export interface ActCopy extends ActOutline {
  readChunk(chunkIndex: number): Promise<ActSection[]>;
  readSchedule(scheduleIndex: number): Promise<Schedule | undefined>;
}
