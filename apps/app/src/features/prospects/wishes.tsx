import type { Contact } from '@crm/domain/contacts/contract'
import type { Prospect } from '@crm/domain/prospects/contract'
import { listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import House from 'lucide-react-native/icons/house'
import { useList } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { unitTypeLabel } from '../stock/labels'
import { ProspectRow } from './prospect-row'
import { useProspect } from './use-prospect'
import { WishesDialog } from './wishes-dialog'

export function Wishes({ contact }: { contact: Contact }) {
  const enabled = Boolean(useProspect(contact.id).data?.projectIds.length)
  const projects = useList(listProjects, {}, { whole: true, enabled }).items ?? []

  function summary({ types, projectIds }: Prospect): string {
    const wishes = [
      types.map(unitTypeLabel).join(', '),
      contact.budget !== null && currentFormats().money(contact.budget),
      ...projects.filter(({ id }) => projectIds.includes(id)).map(({ name }) => name),
    ]
    return wishes.filter(Boolean).join(' · ') || t`Add them to see the units that fit.`
  }

  return (
    <ProspectRow
      contactId={contact.id}
      icon={House}
      title={t`Wishes`}
      detail={summary}
      dialog={(prospect, close) => <WishesDialog contact={contact} prospect={prospect} onClose={close} />}
    />
  )
}
