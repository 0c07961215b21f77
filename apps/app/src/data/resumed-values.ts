import { useEffect } from 'react'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { session } from './session'

const typed = new Map<string, FieldValues>()

/** Gives a form back what was typed at the same `place`, if a session's end or another tab took the user from it. */
export function useResumedValues<Values extends FieldValues>(
  { setValue, subscribe }: UseFormReturn<Values>,
  place: string | undefined,
): void {
  useEffect(() => {
    if (place === undefined) return
    const userId = session.user?.id
    const key = `${userId} ${place}`
    for (const [name, value] of Object.entries(typed.get(key) ?? {}))
      setValue(name as Path<Values>, value as never, { shouldDirty: true })
    const stop = subscribe({
      formState: { values: true, dirtyFields: true },
      callback({ values, dirtyFields = {} }) {
        typed.set(key, Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields)))
      },
    })
    return () => {
      stop()
      // Still signed in, the user has saved the form or agreed to discard it.
      if (session.user?.id === userId) typed.delete(key)
    }
  }, [place, setValue, subscribe])
}

export function forgetTypedValues(): void {
  typed.clear()
}
