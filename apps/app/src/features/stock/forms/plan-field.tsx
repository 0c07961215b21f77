import { PDF_OR_PICTURE } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import Upload from 'lucide-react-native/icons/upload'
import X from 'lucide-react-native/icons/x'
import { showFailure } from '../../../data/actions'
import { pickAcceptedFile } from '../../../data/pick-file'
import type { PickedFile } from '../../../platform/files'
import { Button, IconButton } from '../../../ui/button'
import { Field } from '../../../ui/form/field'
import { Row } from '../../../ui/layout'
import { Text } from '../../../ui/text'

interface PlanFieldProps {
  hasPlan: boolean
  picked: PickedFile | null
  error?: string
  onPick: (file: PickedFile | null) => void
}

export function PlanField({ hasPlan, picked, error, onPick }: PlanFieldProps) {
  const name = picked?.name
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
        {name !== undefined && (
          <>
            <Text numberOfLines={1}>{name}</Text>
            <IconButton label={t`Remove ${name}`} icon={X} onPress={() => onPick(null)} />
          </>
        )}
      </Row>
    </Field>
  )
}
