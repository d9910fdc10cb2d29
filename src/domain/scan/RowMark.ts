/** What the pixels show in front of a row's text. */
export type RowMark = 'empty' | 'ticked' | 'crossed' | 'absent';
