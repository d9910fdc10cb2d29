import type { IsoInstant, MonthKey } from '../dates/isoDate';

/** One confirmed import. It holds no image and no text. */
export interface ImportRecord {
  id: string;
  monthKey: MonthKey;
  createdAt: IsoInstant;
  lineCount: number;
}
