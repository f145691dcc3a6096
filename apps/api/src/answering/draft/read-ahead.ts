/**
 * Reads `source` without pause, and gives at each turn all that has come since the last one.
 * `onFailure` hears of the source's failure at once, even while the consumer is busy.
 */
export async function* readAhead<Item>(
  source: AsyncIterable<Item[]>,
  onFailure: (error: unknown) => void,
): AsyncGenerator<Item[]> {
  const waiting: Item[] = [];
  let hasEnded = false;
  let wake = (): void => {};

  const reading = (async () => {
    for await (const items of source) {
      waiting.push(...items);
      wake();
    }
  })();
  void reading.catch(onFailure).finally(() => {
    hasEnded = true;
    wake();
  });

  while (!hasEnded) {
    if (waiting.length > 0) yield waiting.splice(0);
    else await new Promise<void>((resolve) => (wake = resolve));
  }
  await reading;
  if (waiting.length > 0) yield waiting;
}
