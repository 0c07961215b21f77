import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useState } from 'react'
import { Divided } from './card'
import { Dialog, type DialogProps } from './dialog'
import { Icon } from './icon'
import { Item } from './item'

interface ChoiceDialogProps extends Pick<DialogProps, 'title' | 'onClose'> {
  /** Each leads to a screen, or to a dialog that takes this one's place. False entries are skipped. */
  choices: ({ label: string; hint: string; href?: string; dialog?: ReactNode } | false)[]
  children?: ReactNode
}

/** A few ways to go on. */
export function ChoiceDialog({ choices, children, ...frame }: ChoiceDialogProps) {
  const [chosen, setChosen] = useState<string>()
  const offered = choices.filter((choice) => choice !== false)
  return (
    offered.find(({ label }) => label === chosen)?.dialog ?? (
      <Dialog {...frame}>
        {children}
        <Divided>
          {offered.map(({ label, hint, href }) => (
            <Item
              key={label}
              title={label}
              detail={hint}
              href={href}
              onPress={href ? undefined : () => setChosen(label)}
              mark={<Icon glyph={ChevronRight} color="muted" />}
            />
          ))}
        </Divided>
      </Dialog>
    )
  )
}
