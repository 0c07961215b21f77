import { getProspect } from '@crm/domain/prospects/contract'
import { useRead } from '../../data/queries'

/** The parts of a contact's screen that call this share one request. */
export function useProspect(id: string) {
  return useRead(getProspect, { params: { id } })
}
