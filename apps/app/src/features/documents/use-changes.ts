import { isTeam } from '@crm/domain/accounts/roles'
import { getContractChanges } from '@crm/domain/documents/contract'
import { useMe } from '../../data/me'
import { useRead } from '../../data/queries'

/** What has changed since a sale's PDFs were made. Only the team is told. */
export function useChanges(saleId: string) {
  const { data } = useRead(getContractChanges, { params: { id: saleId } }, { enabled: isTeam(useMe()) })
  return {
    toAmend: data?.toAmend ?? [],
    changesOf: (documentId: string) => data?.documents.find(({ id }) => id === documentId)?.changes ?? [],
  }
}
