import { observable, runInAction } from 'mobx'
import { useState } from 'react'

/** A list's filters, for an `observer` component. They last as long as its screen. */
export function useFilters<Filters extends object>(initial: Filters) {
  const [box] = useState(() => observable.box(initial, { deep: false }))
  const change = (changed: Partial<Filters>) => runInAction(() => box.set({ ...box.get(), ...changed }))
  return [box.get(), change] as const
}
