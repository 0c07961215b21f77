import { t } from '@lingui/core/macro'
import Mail from 'lucide-react-native/icons/mail'
import Phone from 'lucide-react-native/icons/phone'
import { Linking } from 'react-native'
import { showFailure } from '../../data/actions'
import { Button, IconButton } from '../../ui/button'
import { Row } from '../../ui/layout'

interface ReachButtonsProps {
  name: string
  email: string | null
  phone?: string | null
  /** Icons alone, at the end of a row. */
  compact?: boolean
}

export function ReachButtons({ name, email, phone, compact }: ReachButtonsProps) {
  const ways = [
    { url: phone && `tel:${phone}`, icon: Phone, word: t`Call`, label: t`Call ${name}` },
    { url: email && `mailto:${email}`, icon: Mail, word: t`Write`, label: t`Write to ${name}` },
  ]
  return (
    <Row gap={compact ? 0 : 8}>
      {ways.map(({ url, icon, word, label }) => {
        if (!url) return null
        const open = () => void Linking.openURL(url).catch(showFailure)
        return compact ? (
          <IconButton key={url} icon={icon} label={label} onPress={open} />
        ) : (
          <Button key={url} grow icon={icon} label={word} onPress={open} />
        )
      })}
    </Row>
  )
}
