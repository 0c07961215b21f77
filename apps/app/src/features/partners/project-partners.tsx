import { listProjectPartners } from '@crm/domain/partners/contract'
import { plural, t } from '@lingui/core/macro'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useMe } from '../../data/me'
import { useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Row } from '../../ui/layout'
import { Loaded } from '../../ui/states'
import { Text } from '../../ui/text'
import { noPartners } from './labels'
import { type ProjectPartner, RateDialog } from './rate-dialog'

/** An admin sets each partner's terms here, and a partner reads their own. */
export function ProjectPartners({ projectId, onAllot }: { projectId: string; onAllot: () => void }) {
  const { role } = useMe()
  const read = useRead(listProjectPartners, { params: { id: projectId } }, { enabled: role !== 'staff' })
  const [rated, setRated] = useState<ProjectPartner[] | null>(null)
  if (role === 'staff') return null
  if (role === 'partner')
    return (
      <Card title={t`Commission`}>
        <Loaded read={read}>{({ partners: [own] }) => own && <Text>{termsOf(own)}</Text>}</Loaded>
      </Card>
    )
  return (
    <Card title={t`Partners`}>
      <Loaded read={read}>
        {({ partners }) =>
          partners.length === 0 ? (
            <Text color="muted">{noPartners()}</Text>
          ) : (
            <>
              <FirstFew items={partners} count={8}>
                {(shown) => (
                  <Divided>
                    {shown.map((partner) => (
                      <Item
                        key={partner.id}
                        title={partner.name}
                        detail={termsOf(partner)}
                        mark={<Icon glyph={Pencil} color="muted" />}
                        onPress={() => setRated([partner])}
                      />
                    ))}
                  </Divided>
                )}
              </FirstFew>
              <Row wrap>
                {partners.length > 1 && (
                  <Button writes label={t`One rate for all`} onPress={() => setRated(partners)} />
                )}
                <Button writes label={t`Allot units`} onPress={onAllot} />
              </Row>
            </>
          )
        }
      </Loaded>
      {rated && <RateDialog projectId={projectId} partners={rated} onClose={() => setRated(null)} />}
    </Card>
  )
}

function termsOf({ rate, allotted }: ProjectPartner): string {
  const units = allotted > 0 && plural(allotted, { one: '# unit allotted', other: '# units allotted' })
  return [rateLabel(rate), units].filter(Boolean).join(' · ')
}

function rateLabel(rate: ProjectPartner['rate']): string {
  if (!rate) return t`No rate yet`
  const percent = currentFormats().percent(rate.percent)
  return rate.base === 'withVat' ? t`${percent} of the price with VAT` : t`${percent} of the price before VAT`
}
