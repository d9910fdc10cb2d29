export interface PageRow {
  title: string;
  isDone: boolean;
}

/** The rows of one page in reading order. */
export interface PageLayout {
  rows: PageRow[];
}
