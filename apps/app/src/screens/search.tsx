import { search } from '@crm/domain/search/contract'
import { t } from '@lingui/core/macro'
import { useFocusEffect } from '@react-navigation/native'
import Search from 'lucide-react-native/icons/search'
import { type ComponentRef, useCallback, useRef, useState } from 'react'
import type { TextInput } from 'react-native'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { groupsOf } from '../features/search/results'
import { isSearchKey, useShortcut } from '../platform/keyboard'
import { Card, Divided } from '../ui/card'
import { Item } from '../ui/item'
import { useFollowLink } from '../ui/links'
import { ListState } from '../ui/list-state'
import { Screen } from '../ui/screen'
import { SearchBox } from '../ui/search-box'
import { useTheme } from '../ui/theme'

export default function SearchScreen() {
  const { wide } = useTheme()
  const [typed, setTyped] = useState('')
  const q = typed.trim()
  const { data, outdated, ...reading } = useRead(
    search,
    { query: { q } },
    { enabled: q !== '', keepsLast: true },
  )
  const groups = q === '' ? [] : data && groupsOf(data)
  const follow = useFollowLink()
  const box = useRef<ComponentRef<typeof TextInput>>(null)
  useShortcut(isSearchKey, () => box.current?.focus())
  useFocusEffect(
    useCallback(() => {
      if (wide) box.current?.focus()
    }, [wide]),
  )

  function openFirst() {
    const first = groups?.[0]?.results[0]
    if (first && !outdated) follow(first.href)
  }

  const searchBox = (
    <SearchBox
      ref={box}
      autoFocus
      label={t`Lot, name, e-mail, phone or project`}
      value={typed}
      onChange={setTyped}
      onSubmitEditing={openFirst}
    />
  )
  const invitation = {
    icon: Search,
    title: t`Find a unit, a contact, a sale or a project`,
    action: { label: t`Filter the stock instead`, kind: 'secondary' as const, href: paths.stockSearch },
  }
  return (
    <Screen
      narrow
      title={t`Search`}
      back={wide ? undefined : { label: t`Stock`, href: paths.stock }}
      banner={searchBox}
    >
      {!groups?.length && (
        <ListState
          list={{ ...reading, items: groups }}
          empty={invitation}
          onClearFilters={q !== '' && (() => setTyped(''))}
        />
      )}
      {groups?.map(({ title, results }) => (
        <Card key={title} title={title} gap={0} style={{ paddingBottom: 4 }}>
          <Divided>
            {results.map((result) => (
              <Item key={result.href} {...result} />
            ))}
          </Divided>
        </Card>
      ))}
    </Screen>
  )
}
