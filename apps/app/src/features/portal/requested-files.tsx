import { listDocuments } from '@crm/domain/documents/contract'
import { t } from '@lingui/core/macro'
import { today } from '../../data/dates'
import { useList } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Card } from '../../ui/card'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { ProvideButton } from '../documents/provide-button'
import { lateness } from '../sales/due'

/** What the buyer has to do, soonest first. */
export function RequestedFiles({ saleId }: { saleId: string }) {
  const documents = useList(listDocuments, { params: { id: saleId } }, { whole: true }).items ?? []
  return documents
    .filter(({ actions }) => actions.includes('provide'))
    .sort((a, b) => (a.dueOn ?? '').localeCompare(b.dueOn ?? ''))
    .map(({ id, name, dueOn, refusalReason }, index) => {
      const day = currentFormats().longDay(dueOn ?? today())
      return (
        <Card key={id} gap={10}>
          <Stack>
            <Text heading={2}>{t`To send: ${name}`}</Text>
            <Text size="small" color={lateness(dueOn) ? 'red' : 'muted'}>{t`By ${day} · PDF or photo`}</Text>
          </Stack>
          {refusalReason !== null && (
            <Notice tone="amber" title={t`The last file was refused`} text={refusalReason} />
          )}
          <ProvideButton
            documentId={id}
            kind={index === 0 ? 'primary' : 'secondary'}
            label={t`Send this document`}
          />
        </Card>
      )
    })
}
