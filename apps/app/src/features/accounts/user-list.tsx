import { listUsers, type User } from '@crm/domain/accounts/user-contract'
import { plural, t } from '@lingui/core/macro'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { useList } from '../../data/queries'
import { Avatar } from '../../ui/avatar'
import { Chip } from '../../ui/chip'
import { Toggle } from '../../ui/filters'
import { Item } from '../../ui/item'
import { Row, Stack } from '../../ui/layout'
import { List } from '../../ui/list'
import { SearchBox } from '../../ui/search-box'
import { useTheme } from '../../ui/theme'
import { roleLabel } from './labels'
import { UserDialog } from './user-dialog'

export function UserList() {
  const { wide } = useTheme()
  const [q, setQ] = useState('')
  const [openId, setOpenId] = useState<string>()
  const [role, setRole] = useState<'client'>()
  const list = useList(listUsers, { query: { q, role } })
  const open = list.items?.find(({ id }) => id === openId)
  return (
    <>
      <Row wrap={!wide}>
        <Stack style={!wide && { width: '100%' }}>
          <SearchBox label={t`Name or e-mail`} value={q} onChange={setQ} width={280} />
        </Stack>
        <Toggle<'client' | undefined>
          label={t`Role`}
          value={role}
          onChange={setRole}
          choices={[
            { value: undefined, label: t`Team and partners` },
            { value: 'client', label: t`Buyers` },
          ]}
        />
      </Row>
      <List
        list={list}
        empty={{ icon: Users, title: t`No users yet` }}
        onClearFilters={q !== '' && (() => setQ(''))}
        onSelect={({ id }) => setOpenId(id)}
        row={(user) => (
          <Item
            title={user.name}
            detail={`${roleLabel(user.role)} · ${user.email}`}
            leading={<Avatar name={user.name} />}
            trailing={<UserChip user={user} />}
          />
        )}
        columns={[
          { title: t`Name`, flex: 3, strong: true, cell: (user) => user.name },
          { title: t`E-mail`, flex: 4, cell: (user) => user.email },
          { title: t`Role`, flex: 2, cell: (user) => roleLabel(user.role) },
          { title: t`Projects`, flex: 2, cell: projectsText },
          {
            title: t`Option quota`,
            flex: 2,
            cell: (user) => (user.role === 'partner' ? String(user.optionQuota ?? t`Unlimited`) : ''),
          },
          { title: t`Status`, flex: 2, cell: (user) => <UserChip user={user} /> },
        ]}
      />
      {open && <UserDialog user={open} onClose={() => setOpenId(undefined)} />}
    </>
  )
}

function projectsText({ role, projectIds }: User): string {
  if (role === 'client') return ''
  if (projectIds === null) return t`All projects`
  const count = projectIds.length
  return plural(count, { one: '# project', other: '# projects' })
}

function UserChip({ user }: { user: User }) {
  if (!user.active) return <Chip tone="grey" label={t`Deactivated`} />
  if (user.mailFailed) return <Chip tone="red" label={t`E-mail failed`} />
  if (user.joined) return <Chip tone="green" label={t`Active`} />
  return user.invitationCode === null ? (
    <Chip tone="grey" label={t`No invitation`} />
  ) : (
    <Chip tone="amber" label={t`Invited`} />
  )
}
