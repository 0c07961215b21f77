import { PDF_OR_PICTURE } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import Upload from 'lucide-react-native/icons/upload'
import { showFailure } from '../../../data/actions'
import { pickAcceptedFile } from '../../../data/pick-file'
import type { PickedFile } from '../../../platform/files'
import { Button } from '../../../ui/button'
import { Field } from '../../../ui/form/field'
import { Row } from '../../../ui/layout'
import { Text } from '../../../ui/text'

interface PlanFieldProps {
  hasPlan: boolean
  picked: PickedFile | null
  error?: string
  onPick: (file: PickedFile) => void
}

export function PlanField({ hasPlan, picked, error, onPick }: PlanFieldProps) {
  function pick() {
    pickAcceptedFile(PDF_OR_PICTURE).then((file) => file && onPick(file), showFailure)
  }
  return (
    <Field label={t`Plan`} hint={t`A PDF or a picture, up to 25 MB.`} error={error}>
      <Row>
        <Button
          icon={Upload}
          label={hasPlan || picked ? t`Replace the plan` : t`Choose a plan`}
          onPress={pick}
        />
        {picked && <Text numberOfLines={1}>{picked.name}</Text>}
      </Row>
    </Field>
  )
}
