import type { Contact } from '@crm/domain/contacts/contract'
import { listFittingUnits, type Prospect } from '@crm/domain/prospects/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { useOffline } from '../../platform/connectivity'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { floorLabel, typeAndSurface, unitPriceLabel } from '../stock/labels'
import { useProspect } from './use-prospect'

const FEW = 3
const PAGE = 15

export function FittingUnits({ contact }: { contact: Contact }) {
  const prospect = useProspect(contact.id).data
  const enabled = !useOffline() && prospect !== undefined && isLooking(contact, prospect)
  const list = useList(listFittingUnits, { params: { id: contact.id }, query: { limit: PAGE } }, { enabled })
  const [unfolded, setUnfolded] = useState(false)
  if (!enabled || !list.items) return null

  const shown = unfolded ? list.items : list.items.slice(0, FEW)
  return (
    <Stack>
      <Text heading={3}>{t`Units that fit`}</Text>
      {shown.length === 0 && <Text color="muted">{t`None is available. Try wider wishes.`}</Text>}
      <Divided>
        {shown.map((unit) => (
          <Item
            key={unit.id}
            title={`${unit.lot} · ${unit.projectName}`}
            detail={[typeAndSurface(unit), unit.floor !== null && floorLabel(unit.floor)]
              .filter(Boolean)
              .join(' · ')}
            mark={<Text>{unitPriceLabel(unit)}</Text>}
            href={paths.unit(unit.id)}
          />
        ))}
      </Divided>
      {(shown.length < list.items.length || list.hasMore) && (
        <Row style={{ marginLeft: -8 }}>
          <Button
            kind="quiet"
            label={t`Show more`}
            onPress={unfolded ? list.loadMore : () => setUnfolded(true)}
          />
        </Row>
      )}
    </Stack>
  )
}

function isLooking({ budget }: Contact, { stage, types, projectIds }: Prospect): boolean {
  return stage !== 'buyer' && stage !== 'lost' && (budget !== null || types.length + projectIds.length > 0)
}
