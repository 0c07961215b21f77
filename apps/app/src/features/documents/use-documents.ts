import { listDocuments } from '@crm/domain/documents/contract'
import { useList } from '../../data/queries'

export function useDocuments(saleId: string) {
  const list = useList(listDocuments, { params: { id: saleId } }, { whole: true })
  const all = list.outdated ? undefined : list.items
  return {
    all,
    current: all?.filter(({ superseded }) => !superseded),
    failure: list.failure,
    retry: list.retry,
  }
}
