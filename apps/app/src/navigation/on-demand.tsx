import { type ComponentType, type FunctionComponent, useEffect, useState } from 'react'
import { noteScreenDrawn } from '../data/first-screen'

export type OnDemand<Props> = FunctionComponent<Props> & { fetch: () => Promise<void> }

/** A screen whose code is fetched when it is wanted. React's `lazy` would hold it back for 300 ms each first time. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): OnDemand<Props> {
  let Screen: ComponentType<Props> | undefined

  async function fetch() {
    Screen = (await load()).default
  }

  function ScreenOnDemand(props: Props) {
    const [outcome, setOutcome] = useState<{ error?: unknown } | undefined>(Screen && {})
    useEffect(() => {
      if (outcome) return noteScreenDrawn()
      fetch().then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      )
    }, [outcome])
    if (outcome?.error) throw outcome.error
    return Screen && <Screen {...props} />
  }

  return Object.assign(ScreenOnDemand, { fetch })
}
