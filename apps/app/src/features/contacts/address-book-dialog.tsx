import { createContact, findDuplicates } from '@crm/domain/contacts/contract'
import { contactFromCard } from '@crm/domain/contacts/from-card'
import { fold } from '@crm/domain/search-text'
import { plural, t } from '@lingui/core/macro'
import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { api } from '../../data/api'
import { cache } from '../../data/cache'
import { errorText } from '../../data/error-text'
import { addressBook, type Card } from '../../platform/address-book'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Tick } from '../../ui/form/choice-field'
import { FormDialog } from '../../ui/form/form'
import { Stack } from '../../ui/layout'
import { SearchBox } from '../../ui/search-box'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { howToReach } from './labels'

const PAGE = 50

/** Only the cards that are ticked leave the phone. */
export function AddressBookDialog({ onClose }: { onClose: () => void }) {
  const [name, setName] = useState('')
  const [chosen, setChosen] = useState<Card[]>([])
  const book = useInfiniteQuery({
    queryKey: ['address book', name],
    queryFn: async ({ pageParam: offset }) =>
      (await addressBook?.read({ name: name.trim(), offset, limit: PAGE })) ?? [],
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < PAGE ? undefined : pages.length * PAGE),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
  const {
    mutate,
    isPending: pending,
    error,
  } = useMutation({
    mutationFn: importCards,
    onSuccess(added) {
      const known = chosen.length - added
      const description =
        known > 0
          ? plural(known, {
              one: '# was already among your contacts.',
              other: '# were already among your contacts.',
            })
          : undefined
      toast.success(plural(added, { one: '# contact imported', other: '# contacts imported' }), {
        description,
      })
      onClose()
    },
    onSettled: () => void cache.invalidateQueries(),
  })
  const count = chosen.length
  const cards = book.data?.pages.flat()
  return (
    <FormDialog
      title={t`Import from the address book`}
      form={{ submit: () => mutate(chosen), pending, unsaved: false, failure: error && errorText(error) }}
      submit={
        count > 0
          ? { label: plural(count, { one: 'Import # contact', other: 'Import # contacts' }) }
          : { label: t`Choose contacts`, disabled: true }
      }
      onClose={onClose}
    >
      <SearchBox label={t`Name`} value={name} onChange={setName} />
      {!cards && <Pending failure={book.error && errorText(book.error)} rows={3} />}
      {cards?.length === 0 && <Text color="muted">{t`No match`}</Text>}
      <Stack gap={8}>
        {cards?.map((card) => {
          const label = `${card.firstName} ${card.lastName}`.trim() || card.company
          const contact = contactFromCard(card)
          if (!contact)
            return label === '' ? null : (
              <Text key={card.id} color="muted">{t`${label} has no usable e-mail or phone.`}</Text>
            )
          const others = chosen.filter(({ id }) => id !== card.id)
          return (
            <Tick
              key={card.id}
              label={label}
              hint={howToReach(contact)}
              checked={others.length < count}
              onChange={(ticked) => setChosen(ticked ? [...others, card] : others)}
            />
          )
        })}
      </Stack>
      {book.hasNextPage && <Button label={t`Show more`} onPress={() => void book.fetchNextPage()} />}
    </FormDialog>
  )
}

/** Gives how many were new. Whoever is there already is skipped, so trying again after a failure is safe. */
async function importCards(cards: Card[]): Promise<number> {
  let added = 0
  for (const body of cards.flatMap((card) => contactFromCard(card) ?? [])) {
    const { contacts } = await api(findDuplicates, {
      body: { email: body.email ?? '', phone: body.phone ?? '' },
    })
    // Two people may share a phone or an e-mail, but not a first name too.
    if (contacts.some(({ firstName }) => fold(firstName) === fold(body.firstName ?? ''))) continue
    await api(createContact, { body })
    added++
  }
  return added
}
