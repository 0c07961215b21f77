import type { Named } from '@crm/domain/fields'
import { MAX_BUYERS } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { Avatar } from '../../ui/avatar'
import { Button, IconButton } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { ContactPicker } from '../contacts/contact-picker'
import { EditContactButton } from '../contacts/edit-contact-button'
import { RegistrationWarning } from '../contacts/registration-warning'
import type { Wizard } from './use-wizard'

export function BuyersStep({ wizard: { form, values, quote, errorOf } }: { wizard: Wizard }) {
  const { buyers } = values
  const [adding, setAdding] = useState(false)
  const error = errorOf('buyers')
  function change(changed: Named[]) {
    form.setValue('buyers', changed, { shouldTouch: true })
    setAdding(false)
  }

  const rename = ({ id, name }: Named) =>
    change(buyers.map((buyer) => (buyer.id === id ? { id, name } : buyer)))

  return (
    <>
      {error !== undefined && <Notice tone="red" text={error} />}
      {buyers.length > 0 && (
        <Card style={{ paddingVertical: 4 }}>
          <Divided>
            {buyers.map(({ id, name }) => {
              const holdsOption = id === quote.optionContact?.id
              const remove = (
                <IconButton
                  label={t`Remove ${name}`}
                  icon={X}
                  onPress={() => change(buyers.filter((buyer) => buyer.id !== id))}
                />
              )
              return (
                <Item
                  key={id}
                  title={name}
                  detail={holdsOption ? t`From the option` : undefined}
                  leading={<Avatar name={name} />}
                  trailing={
                    <Row gap={0}>
                      <EditContactButton contact={{ id, name }} onSaved={rename} />
                      {!holdsOption && remove}
                    </Row>
                  }
                />
              )
            })}
          </Divided>
        </Card>
      )}
      {buyers.map(({ id }) => (
        <RegistrationWarning key={id} contactId={id} projectId={quote.projectId} />
      ))}
      {adding || buyers.length === 0 ? (
        <Card>
          <ContactPicker
            exclude={buyers.map(({ id }) => id)}
            onPick={(buyer) => change([...buyers, buyer])}
          />
        </Card>
      ) : (
        buyers.length < MAX_BUYERS && (
          <Button icon={Plus} label={t`Add a buyer`} onPress={() => setAdding(true)} />
        )
      )}
    </>
  )
}
