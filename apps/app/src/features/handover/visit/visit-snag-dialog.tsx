import { newSnag } from '@crm/domain/handover/snag-contract'
import { t } from '@lingui/core/macro'
import Camera from 'lucide-react-native/icons/camera'
import { useState } from 'react'
import { changeVisit, photoFolderOf, type Visit, type VisitSnag } from '../../../data/visits/kept'
import type { PickedFile } from '../../../platform/files'
import { newId } from '../../../platform/ids'
import { keptFiles } from '../../../platform/kept-files'
import { toast } from '../../../platform/toast'
import { Button } from '../../../ui/button'
import { ConfirmDialog, Dialog } from '../../../ui/dialog'
import { Toggle } from '../../../ui/filters'
import { Field } from '../../../ui/form/field'
import { Input } from '../../../ui/form/input'
import { useTheme } from '../../../ui/theme'
import { PickFileButton } from '../../documents/pick-file-button'
import { PHOTOS_OF_A_SNAG, tradeChoices } from '../../snags/labels'
import { KeptPhotos } from './kept-photos'
import { amend, faultOf } from './values'

export function VisitSnagDialog({ visit, snag }: { visit: Visit; snag: VisitSnag }) {
  const { wide } = useTheme()
  const [checked, setChecked] = useState(false)
  const [deleting, setDeleting] = useState(false)
  const [keeping, setKeeping] = useState(false)
  const { saleId } = visit
  const { id, room, text, trade, photoIds } = snag
  const isNew = !visit.snags.some((each) => each.id === id)
  const blank = isNew && text.trim() === '' && photoIds.length === 0
  const faults = { room: faultOf(newSnag.shape.room, room), text: faultOf(newSnag.shape.text, text) }

  const type = (change: Partial<VisitSnag>) =>
    changeVisit(saleId, ({ typing }) => ({ typing: typing && { ...typing, ...change } }))
  const finish = (change: (snags: VisitSnag[]) => VisitSnag[]) =>
    amend(visit, ({ snags }) => ({ typing: undefined, snags: change(snags) }))
  const remove = () => finish((snags) => snags.filter((each) => each.id !== id))

  function save() {
    setChecked(true)
    if (faults.room || faults.text || keeping) return
    const saved = { ...snag, room: room.trim(), text: text.trim() }
    finish((snags) => (isNew ? [...snags, saved] : snags.map((each) => (each.id === id ? saved : each))))
  }

  async function addPhoto(file: PickedFile) {
    const name = `${newId()}.jpg`
    setKeeping(true)
    await keptFiles.keep(photoFolderOf(saleId), name, file).then(
      () => type({ photoIds: [...photoIds, name] }),
      () => toast.error(t`This device could not keep the photo. Free some space and try again.`),
    )
    setKeeping(false)
  }

  const footer = (
    <>
      <Button label={t`Delete`} onPress={blank ? remove : () => setDeleting(true)} />
      <Button kind="primary" grow={!wide} label={t`Save`} onPress={save} />
    </>
  )
  return (
    <Dialog title={t`Snag`} footer={footer} onClose={blank ? remove : save}>
      <Input
        label={t`Room`}
        value={room}
        error={checked ? faults.room : undefined}
        onChangeText={(next) => type({ room: next })}
      />
      <Input
        multiline
        autoFocus={blank && room !== ''}
        label={t`What is wrong`}
        value={text}
        error={checked ? faults.text : undefined}
        onChangeText={(next) => type({ text: next })}
      />
      <KeptPhotos
        saleId={saleId}
        names={photoIds}
        onRemove={(gone) => type({ photoIds: photoIds.filter((name) => name !== gone) })}
      />
      {photoIds.length < PHOTOS_OF_A_SNAG && (
        <PickFileButton
          writes={false}
          icon={Camera}
          label={t`Add photos`}
          pending={keeping}
          onPick={(file) => void addPhoto(file)}
        />
      )}
      <Field label={t`Trade`}>
        <Toggle
          label={t`Trade`}
          choices={tradeChoices()}
          value={trade}
          onChange={(next) => type({ trade: next })}
        />
      </Field>
      {deleting && (
        <ConfirmDialog
          title={t`Delete this snag?`}
          text={`${room} · ${text}`}
          confirm={{ kind: 'danger', label: t`Delete`, onPress: remove }}
          onClose={() => setDeleting(false)}
        />
      )}
    </Dialog>
  )
}
