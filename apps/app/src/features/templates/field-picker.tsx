import { mergeConditions, mergeFields, mergeLists } from '@crm/domain/documents/merge-fields'
import { fold } from '@crm/domain/search-text'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { mergeFieldLabel } from '../../data/merge-field-text'
import { Dialog } from '../../ui/dialog'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { SearchBox } from '../../ui/search-box'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { mergeGroupLabel } from './labels'

type Group = keyof typeof mergeFields

const GROUPS: Group[] = ['buyer', 'unit', 'sale', 'project', 'organization', 'document', ...mergeLists]

export function FieldPicker({ onPick, onClose }: { onPick: (tag: string) => void; onClose: () => void }) {
  const { wide } = useTheme()
  const [typed, setTyped] = useState('')
  const groups = GROUPS.map((group) => ({
    group,
    fields: mergeFields[group].filter((field) =>
      fold(`${mergeGroupLabel(group)} ${labelOf(group, field)} ${group}.${field}`).includes(
        fold(typed.trim()),
      ),
    ),
  })).filter(({ fields }) => fields.length > 0)
  return (
    <Dialog title={t`Insert a field`} onClose={onClose}>
      <SearchBox label={t`Search`} value={typed} onChange={setTyped} autoFocus={wide} />
      {groups.length === 0 && <Text color="muted">{t`No match`}</Text>}
      {groups.map(({ group, fields }) => (
        <Stack key={group} role="group" aria-label={mergeGroupLabel(group)}>
          <Text heading={3} size="large" color="accent">
            {mergeGroupLabel(group)}
          </Text>
          {fields.map((field) => (
            <Item
              key={field}
              title={labelOf(group, field)}
              detail={`${group}.${field}`}
              onPress={() => onPick(tagOf(group, field))}
            />
          ))}
        </Stack>
      ))}
    </Dialog>
  )
}

// French has one word for a name and a last name.
function labelOf(group: Group, field: string): string {
  return field === 'name' && group.startsWith('buyer') ? t`Full name` : mergeFieldLabel(field)
}

function tagOf(group: Group, field: string): string {
  if (mergeLists.some((list) => list === group))
    return `{% for item in ${group} %}\n- {{ item.${field} }}\n{%- endfor %}`
  return mergeConditions.includes(field)
    ? `{% if ${group}.${field} %} … {% endif %}`
    : `{{ ${group}.${field} }}`
}
