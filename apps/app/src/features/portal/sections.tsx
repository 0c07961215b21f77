import { listMessages } from '@crm/domain/messages/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Folder from 'lucide-react-native/icons/folder'
import House from 'lucide-react-native/icons/house'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ComponentType } from 'react'
import { dayOfMoment, relativeDay } from '../../data/dates'
import { useRead } from '../../data/queries'
import { Card, Divided } from '../../ui/card'
import { type Glyph, Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Touchable } from '../../ui/touchable'
import { Discussion } from '../messages/discussion'
import { AllDocuments } from './documents'
import { OwnFile } from './own-file'
import { PurchaseTerms } from './purchase-terms'
import { type SectionName, sectionNames, useOpenSection } from './section-links'

interface Section {
  title: string
  hint: string
  icon: Glyph
  Page: ComponentType<{ sale: Sale }>
}

export function sectionOf(name: SectionName): Section {
  return {
    messages: { title: t`Messages`, hint: t`Write to the sales team`, icon: MessageCircle, Page: Messages },
    documents: {
      title: t`All your documents`,
      hint: t`Contract, letters and what you sent`,
      icon: Folder,
      Page: AllDocuments,
    },
    file: {
      title: t`Your file`,
      hint: t`Civil status, address and requested papers`,
      icon: UserRound,
      Page: OwnFile,
    },
    purchase: {
      title: t`Your purchase in detail`,
      hint: t`Price, dates and plan`,
      icon: House,
      Page: PurchaseTerms,
    },
  }[name]
}

export function SectionMenu({ saleId }: { saleId: string }) {
  const open = useOpenSection(saleId)
  const latest = useRead(listMessages, { params: { id: saleId }, query: { limit: 1 } }).data?.items[0]
  const news: Partial<Record<SectionName, string>> = {
    messages: latest && `${latest.authorName}, ${relativeDay(dayOfMoment(latest.at))}`,
  }
  return (
    <Card style={{ paddingVertical: 4 }}>
      <Divided>
        {sectionNames.map((name) => {
          const { title, hint, icon } = sectionOf(name)
          return (
            <Touchable key={name} feedback="fade" onPress={() => open(name)}>
              <Item
                title={title}
                detail={news[name] ?? hint}
                leading={<Icon glyph={icon} color="muted" size={20} />}
                trailing={<Icon glyph={ChevronRight} color="muted" />}
              />
            </Touchable>
          )
        })}
      </Divided>
    </Card>
  )
}

function Messages({ sale }: { sale: Sale }) {
  return (
    <Card style={{ paddingTop: 8 }}>
      <Discussion sale={sale} />
    </Card>
  )
}
