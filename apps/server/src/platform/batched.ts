import DataLoader from 'dataloader'

/** Makes one query serve all the calls of one turn of the event loop. It starts after them, and nothing is kept. */
export function batched<Owner extends object, Key, Value>(
  query: (owner: Owner, keys: readonly Key[]) => Promise<Value[]>,
): (owner: Owner, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Owner, DataLoader<Key, Value>>()
  const options = { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 100 }
  return (owner, key) => {
    const loader = loaders.get(owner) ?? new DataLoader((keys) => query(owner, keys), options)
    loaders.set(owner, loader)
    return loader.load(key)
  }
}
