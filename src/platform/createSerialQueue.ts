export interface SerialQueue {
  /** Runs `operation` after every earlier one has settled. */
  enqueue<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueue(operation) {
      const result = tail.then(operation);
      tail = Promise.allSettled([result]);
      return result;
    },
  };
}
