import type { Route } from '@crm/domain/route'
import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { openFile, saveFile } from '../platform/files'
import { newId } from '../platform/ids'
import { toast } from '../platform/toast'
import { api } from './api'
import { cache } from './cache'
import { errorText } from './error-text'
import { snapshotsFollowOwnWrite } from './offline/own-writes'
import { type RouteInput, type RouteResult, Unreachable } from './transport'

/**
 * Calls a route that changes data, then reads again whatever is on screen, also after a refusal: it often
 * means that the screen is behind. `send` throws; `run` shows a failure as a toast.
 */
export function useWrite<R extends Route>(route: R) {
  const unanswered = useRef<{ request: string; key: string }>(undefined)
  const [sent, setSent] = useState<number>()
  const { mutateAsync: send, isPending: pending } = useMutation({
    mutationFn(input: RouteInput<R>) {
      // Trying the same thing again after no answer reuses the key, so that it is never done twice.
      const request = JSON.stringify(input)
      if (unanswered.current?.request !== request) unanswered.current = { request, key: newId() }
      setSent(undefined)
      return api(route, {
        ...input,
        onProgress: setSent,
        idempotencyKey: route.creates && unanswered.current.key,
      })
    },
    onSettled(_result, error) {
      if (error instanceof Unreachable) return
      unanswered.current = undefined
      void cache.invalidateQueries()
      snapshotsFollowOwnWrite()
    },
  })

  function run(input: RouteInput<R>, onDone?: (result: RouteResult<R>) => void): void {
    send(input).then(onDone, showFailure)
  }
  return { send, run, pending, progress: pending ? sent : undefined }
}

/** Opens a route's file for reading, or saves it. */
export function useFile<R extends Route & { output: 'file' }>(route: R) {
  const { mutate, isPending: pending } = useMutation({
    mutationFn: ({ input, hand }: { input: RouteInput<R>; hand: typeof openFile }) =>
      hand(() => api<Route & { output: 'file' }>(route, input as never)),
    onError: showFailure,
  })
  return {
    open: (input: RouteInput<R>) => mutate({ input, hand: openFile }),
    save: (input: RouteInput<R>) => mutate({ input, hand: saveFile }),
    pending,
  }
}

export function showFailure(error: unknown): void {
  toast.error(errorText(error))
}
