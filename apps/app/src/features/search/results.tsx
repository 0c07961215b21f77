import type { Output } from '@crm/domain/route'
import type { search } from '@crm/domain/search/contract'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { paths } from '../../data/paths'
import { Avatar } from '../../ui/avatar'
import { howToReach } from '../contacts/labels'
import { buyersLabel } from '../sales/labels'
import { StepChip } from '../sales/step-chip'
import { typeAndSurface, unitPriceLabel } from '../stock/labels'
import { ProjectStatusChip, UnitStatusChip } from '../stock/status-chips'

interface Result {
  href: string
  title: string
  detail: string
  leading?: ReactNode
  trailing?: ReactNode
}

/** The kinds that have a match, in the order in which they are shown. */
export function groupsOf({
  units,
  contacts,
  sales,
  projects,
}: Output<typeof search>): { title: string; results: Result[] }[] {
  return [
    {
      title: t`Projects`,
      results: projects.map(({ id, name, city, status }) => ({
        href: paths.project(id),
        title: name,
        detail: city,
        trailing: <ProjectStatusChip status={status} />,
      })),
    },
    {
      title: t`Units`,
      results: units.map((unit) => ({
        href: paths.unit(unit.id),
        title: `${unit.lot} · ${unit.projectName}`,
        detail: `${typeAndSurface(unit)} · ${unitPriceLabel(unit)}`,
        trailing: <UnitStatusChip unit={unit} />,
      })),
    },
    {
      title: t`Contacts`,
      results: contacts.map((contact) => ({
        href: paths.contact(contact.id),
        title: contact.name,
        detail: howToReach(contact),
        leading: <Avatar name={contact.name} />,
      })),
    },
    {
      title: t`Sales`,
      results: sales.map((sale) => ({
        href: paths.sale(sale.id),
        title: buyersLabel(sale),
        detail: `${sale.lot} · ${sale.projectName}`,
        trailing: <StepChip sale={sale} />,
      })),
    },
  ].filter(({ results }) => results.length > 0)
}
