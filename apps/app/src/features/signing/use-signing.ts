import { getSigning } from '@crm/domain/signatures/contract'
import { useMe } from '../../data/me'
import { useRead } from '../../data/queries'

/** The document that awaits signatures, and its online signing if one is open or was declined. */
export function useSigning(saleId: string) {
  const enabled = useMe().role !== 'partner'
  const { data, ...read } = useRead(getSigning, { params: { id: saleId } }, { enabled })
  const signing = data?.signing?.documentId === data?.unsigned?.id ? data?.signing : undefined
  return {
    ...read,
    loaded: data !== undefined,
    unsigned: data?.unsigned ?? undefined,
    open: signing?.status === 'open' ? signing : undefined,
    declined: signing?.status === 'declined' ? signing : undefined,
  }
}

export type Unsigned = NonNullable<ReturnType<typeof useSigning>['unsigned']>
