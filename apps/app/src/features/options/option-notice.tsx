import type { Option } from '@crm/domain/options/contract'
import { t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { optionEnd } from './option-end'

/** An active option, which leads to its contact. With `priceChanged`, it recalls the price that it froze. */
export function OptionNotice({ option, priceChanged }: { option: Option; priceChanged: boolean }) {
  const contact = option.contactName ?? ''
  const holder = option.userName
  const price = currentFormats().money(option.price)
  return (
    <Notice
      tone="amber"
      title={t`Option for ${contact}`}
      text={optionEnd(option.expiresAt)}
      href={option.contactId ? paths.contact(option.contactId) : undefined}
    >
      <Stack>
        <Text size="small" color="amber">
          {priceChanged ? t`Held by ${holder}, at ${price}` : t`Held by ${holder}`}
        </Text>
        {option.comment !== '' && (
          <Text size="small" color="amber">
            {option.comment}
          </Text>
        )}
      </Stack>
    </Notice>
  )
}
