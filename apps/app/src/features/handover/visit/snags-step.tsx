import { t } from '@lingui/core/macro'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import { changeVisit, type Visit, type VisitSnag } from '../../../data/visits/kept'
import { newId } from '../../../platform/ids'
import { Button, IconButton } from '../../../ui/button'
import { Card, Divided } from '../../../ui/card'
import { Row, Stack } from '../../../ui/layout'
import { Text } from '../../../ui/text'
import { usualRooms } from '../../snags/labels'
import { KeptPhotos } from './kept-photos'
import { VisitSnagDialog } from './visit-snag-dialog'

const MOST_SNAGS = 200

const roomsOf = ({ snags }: Visit) => [...new Set(snags.map(({ room }) => room))]

export function SnagsStep({ visit }: { visit: Visit }) {
  const open = (typing: VisitSnag) => changeVisit(visit.saleId, () => ({ typing }))
  return (
    <>
      <Text color="muted">{t`Tap the room where the buyer points out a defect.`}</Text>
      <Row wrap>
        {[...new Set([...usualRooms(), ...roomsOf(visit), ''])].map((room) => (
          <Button
            key={room}
            icon={Plus}
            label={room || t`Elsewhere`}
            disabled={visit.snags.length >= MOST_SNAGS}
            onPress={() => open({ id: newId(), room, text: '', photoIds: [] })}
          />
        ))}
      </Row>
      {visit.snags.length > 0 && (
        <Card>
          <SnagsByRoom visit={visit} onEdit={open} />
        </Card>
      )}
      {visit.typing && <VisitSnagDialog visit={visit} snag={visit.typing} />}
    </>
  )
}

export function SnagsByRoom({ visit, onEdit }: { visit: Visit; onEdit?: (snag: VisitSnag) => void }) {
  return roomsOf(visit).map((room) => (
    <Stack key={room}>
      <Text heading={3} size="small" color="muted">
        {room}
      </Text>
      <Divided>
        {visit.snags
          .filter((snag) => snag.room === room)
          .map((snag) => (
            <Row key={snag.id}>
              <Stack grow gap={6} style={{ paddingVertical: 6 }}>
                <Text>{snag.text}</Text>
                <KeptPhotos saleId={visit.saleId} names={snag.photoIds} />
              </Stack>
              {onEdit && (
                <IconButton
                  label={[t`Edit`, snag.text].join(', ')}
                  icon={Pencil}
                  onPress={() => onEdit(snag)}
                />
              )}
            </Row>
          ))}
      </Divided>
    </Stack>
  ))
}
