export const ROWS_PER_PAGE = 500;

/** Receives the finished `fraction`, from 0 to 1. The work waits for it, so a screen can paint. */
export type ProgressListener = (fraction: number) => Promise<void>;

/** Divides `onProgress` into `stepCount` equal steps. Each call of the result starts the next one. */
export function divideProgress(onProgress: ProgressListener, stepCount: number): () => ProgressListener {
  let startedStepCount = 0;
  return () => {
    const stepIndex = startedStepCount;
    startedStepCount += 1;
    return (fraction) => onProgress((stepIndex + fraction) / stepCount);
  };
}

/** Calls `handlePage` for each `ROWS_PER_PAGE` of `rows`, and `onProgress` after each. */
export async function forEachPage<Row>(
  rows: readonly Row[],
  onProgress: ProgressListener,
  handlePage: (page: Row[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_PAGE) {
    const page = rows.slice(startIndex, startIndex + ROWS_PER_PAGE);
    await handlePage(page, startIndex);
    await onProgress((startIndex + page.length) / rows.length);
  }
}
