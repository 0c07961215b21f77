import { getDocumentFile } from '@crm/domain/documents/contract'
import { getHandover, type Handover } from '@crm/domain/handover/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import { useFile } from '../../data/actions'
import { shortDay, today } from '../../data/dates'
import { useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Card, Divided } from '../../ui/card'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Row, Stack } from '../../ui/layout'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { SaveDocumentButton } from '../payments/save-document-button'
import { AppointmentCard } from './appointment-card'
import { warrantyWords } from './labels'

/** For the team or the buyer: the appointment until the keys, then the report and the warranties. */
export function HandoverCards({ sale }: { sale: Sale }) {
  const { data: handover, ...reading } = useRead(getHandover, { params: { id: sale.id } })
  const file = useFile(getDocumentFile)
  if (!handover) return <Pending {...reading} rows={1} />
  if (sale.step !== 'delivered') return <AppointmentCard saleId={sale.id} handover={handover} />
  const { reportId, warranties } = handover
  return (
    <>
      {reportId !== null && (
        <Card style={{ paddingVertical: 4, paddingRight: 8 }}>
          <Item
            title={t`Handover report`}
            detail={currentFormats().longDay(sale.stepOn)}
            leading={<Icon glyph={FileText} color="muted" size={20} />}
            trailing={<SaveDocumentButton id={reportId} name={t`Handover report`} />}
            onPress={() => file.open({ params: { id: reportId } })}
          />
        </Card>
      )}
      {warranties.length > 0 && <Warranties warranties={warranties} />}
    </>
  )
}

function Warranties({ warranties }: Pick<Handover, 'warranties'>) {
  return (
    <Card title={t`Warranties`} gap={0} style={{ paddingBottom: 8 }}>
      {warranties.some(({ endsOn }) => endsOn === null) && (
        <Text
          size="small"
          color="muted"
        >{t`Their ends are known once the developer has accepted the works.`}</Text>
      )}
      <Divided>
        {warranties.map(({ kind, endsOn }) => {
          const { title, detail } = warrantyWords(kind)
          const day = endsOn ? shortDay(endsOn) : ''
          return (
            <Stack key={kind} style={{ paddingVertical: 8 }}>
              <Row spread wrap style={{ rowGap: 0 }}>
                <Text>{title}</Text>
                {endsOn !== null && (
                  <Text size="small" strong>
                    {endsOn < today() ? t`Ended ${day}` : t`Until ${day}`}
                  </Text>
                )}
              </Row>
              <Text size="small" color="muted">
                {detail}
              </Text>
            </Stack>
          )
        })}
      </Divided>
    </Card>
  )
}
