export type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time, in call order. A rejection does not block later operations. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}
