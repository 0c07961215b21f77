import { attachToSale } from '@crm/domain/documents/attachment-contract'
import { errorStatus, Refusal } from '@crm/domain/errors'
import { recordHandover } from '@crm/domain/handover/contract'
import { t } from '@lingui/core/macro'
import { reaction } from 'mobx'
import { onConnectivityChange } from '../../platform/connectivity'
import { keptFiles } from '../../platform/kept-files'
import { toast } from '../../platform/toast'
import { api } from '../api'
import { cache } from '../cache'
import { changeVisit, dropVisit, keptVisit, keptVisits, photoFolderOf, reportOf } from './kept'

const RETRY_MS = 10_000

const sending = new Set<string>()

/** Sends the signed handovers now, and whenever there is a new chance, until it is stopped. */
export function keepSendingVisits(): () => void {
  const stopWatching = reaction(() => waiting().join(), sendWaiting, { fireImmediately: true })
  const stopListening = onConnectivityChange((online) => online && sendWaiting())
  const retrying = setInterval(sendWaiting, RETRY_MS)
  return () => {
    stopWatching()
    stopListening()
    clearInterval(retrying)
  }
}

function waiting(): string[] {
  return keptVisits().flatMap(({ saleId, signed, refusal }) => (signed && !refusal ? saleId : []))
}

function sendWaiting(): void {
  for (const saleId of waiting().filter((id) => !sending.has(id))) {
    sending.add(saleId)
    void send(saleId)
      .catch((error: unknown) => isFinal(error) && holdBack(saleId, error))
      .finally(() => sending.delete(saleId))
  }
}

/** One photo at a time, then the report. It reads the visit again each time, since its user may have left. */
async function send(saleId: string): Promise<void> {
  const visit = keptVisit(saleId)
  if (!visit?.signed) return
  const { lot, uploads, signed } = visit
  const photo = visit.snags.flatMap(({ photoIds }) => photoIds).find((name) => !(name in uploads))
  if (photo) {
    const id = await upload(saleId, photo)
    changeVisit(saleId, (latest) => ({ uploads: { [photo]: id, ...latest.uploads } }))
    return send(saleId)
  }
  const snags = visit.snags.map(({ id: _, photoIds, ...snag }) => ({
    ...snag,
    photoIds: photoIds.flatMap((name) => uploads[name] ?? []),
  }))
  const body = { ...reportOf(visit), snags, on: signed.on, signedBalance: visit.signedBalance }
  await api(recordHandover, { params: { id: saleId }, body, idempotencyKey: signed.key })
  await cache.invalidateQueries()
  dropVisit(saleId)
  toast.success(t`Lot ${lot} is delivered`)
  if (Object.values(uploads).includes(null)) toast.error(t`Photos that could not be read were left out.`)
}

/** A signed report is not held up by a file that will never go. */
async function upload(saleId: string, name: string): Promise<string | null> {
  const file = await keptFiles.read(photoFolderOf(saleId), name)
  if (!file) return null
  try {
    return (await api(attachToSale, { params: { id: saleId }, file, idempotencyKey: name })).id
  } catch (error) {
    if (isFinal(error) && error.problem.code === 'file_type_not_accepted') return null
    throw error
  }
}

function holdBack(saleId: string, { problem }: Refusal): void {
  changeVisit(saleId, () => ({ refusal: problem }))
  const lot = keptVisit(saleId)?.lot
  if (lot) toast.error(t`The handover of lot ${lot} needs your attention`)
}

function isFinal(error: unknown): error is Refusal {
  if (!(error instanceof Refusal)) return false
  const status: number = errorStatus[error.problem.code]
  return status < 500 && status !== 401 && status !== 429
}
