import { listUsers } from '@crm/domain/accounts/user-contract'
import {
  type AuditEntry,
  type AuditSubject,
  auditSubjects,
  listAuditEntries,
} from '@crm/domain/audit/contract'
import { t } from '@lingui/core/macro'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { dayAndTime } from '../../data/dates'
import { useFilters } from '../../data/filters'
import { useList } from '../../data/queries'
import { Dialog } from '../../ui/dialog'
import { ChoiceFilter, FilterBar } from '../../ui/filters'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { List } from '../../ui/list'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { auditActionLabel, auditFieldLabel, auditSubjectLabel, auditValueText, changesText } from './labels'

const NO_FILTERS: { subject: AuditSubject[]; userId: string | undefined } = { subject: [], userId: undefined }

export const AuditList = observer(function AuditList() {
  const [filters, change] = useFilters(NO_FILTERS)
  const [open, setOpen] = useState<AuditEntry>()
  const list = useList(listAuditEntries, { query: filters })
  const users = useList(listUsers, {}, { whole: true }).items ?? []
  return (
    <>
      <FilterBar>
        <ChoiceFilter
          label={t`Kind`}
          choices={auditSubjects.map((value) => ({ value, label: auditSubjectLabel(value) }))}
          values={filters.subject}
          onChange={(subject) => change({ subject })}
        />
        <ChoiceFilter
          single
          label={t`Who`}
          choices={users.map(({ id, name }) => ({ value: id, label: name }))}
          values={filters.userId ? [filters.userId] : []}
          onChange={([userId]) => change({ userId })}
        />
      </FilterBar>
      <List
        list={list}
        empty={{ icon: ScrollText, title: t`Nothing new` }}
        onClearFilters={
          (filters.subject.length > 0 || filters.userId !== undefined) && (() => change(NO_FILTERS))
        }
        onSelect={setOpen}
        row={(entry) => (
          <Item
            title={titleOf(entry)}
            detail={[whoAndWhen(entry), changesText(entry)].filter(Boolean).join('\n')}
          />
        )}
        columns={[
          { title: t`Date`, flex: 2, cell: ({ at }) => dayAndTime(at) },
          { title: t`Who`, flex: 2, cell: ({ byName }) => byName },
          { title: t`What`, flex: 5, strong: true, cell: titleOf },
          { title: t`Changes`, flex: 5, cell: changesText },
        ]}
      />
      {open && <EntryDialog entry={open} onClose={() => setOpen(undefined)} />}
    </>
  )
})

function titleOf({ action, targetName }: AuditEntry): string {
  return [auditActionLabel(action), action !== 'signedIn' && targetName].filter(Boolean).join(' · ')
}

function whoAndWhen({ byName, at }: AuditEntry): string {
  return `${byName} · ${dayAndTime(at)}`
}

function EntryDialog({ entry, onClose }: { entry: AuditEntry; onClose: () => void }) {
  return (
    <Dialog title={titleOf(entry)} onClose={onClose}>
      <Text color="muted">{whoAndWhen(entry)}</Text>
      {entry.changes.map(({ field, from, to }) => (
        <Stack key={field} gap={4}>
          <Text heading={3}>{auditFieldLabel(field)}</Text>
          <Notice tone="grey" title={t`Before`} text={auditValueText(field, from)} />
          <Notice tone="green" title={t`After`} text={auditValueText(field, to)} />
        </Stack>
      ))}
    </Dialog>
  )
}
