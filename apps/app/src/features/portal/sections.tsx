import { listMessages } from '@crm/domain/messages/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Folder from 'lucide-react-native/icons/folder'
import HardHat from 'lucide-react-native/icons/hard-hat'
import House from 'lucide-react-native/icons/house'
import KeyRound from 'lucide-react-native/icons/key-round'
import Landmark from 'lucide-react-native/icons/landmark'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import UserRound from 'lucide-react-native/icons/user-round'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ComponentType } from 'react'
import { dayOfMoment, relativeDay } from '../../data/dates'
import { useRead } from '../../data/queries'
import { Card, Divided } from '../../ui/card'
import { type Glyph, Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Touchable } from '../../ui/touchable'
import { HandoverCards } from '../handover/handover-cards'
import { Discussion } from '../messages/discussion'
import { NewsFeed } from '../news/news-feed'
import { BuyerPayments } from '../payments/buyer-payments'
import { isDeeded } from '../sales/deeded'
import { BuyerSnags } from '../snags/sale-snags'
import { AllDocuments } from './documents'
import { OwnFile } from './own-file'
import { PurchaseTerms } from './purchase-terms'
import { type SectionName, sectionNames, useOpenSection } from './section-links'

interface Section {
  title: string
  hint: string
  icon: Glyph
  Page: ComponentType<{ sale: Sale }>
  /** Always, by default. */
  offered?: (sale: Sale) => boolean
}

export function sectionOf(name: SectionName): Section {
  return {
    messages: { title: t`Messages`, hint: t`Write to the sales team`, icon: MessageCircle, Page: Messages },
    payments: {
      title: t`Your payments`,
      hint: t`What to pay, letters and statement`,
      icon: Landmark,
      Page: BuyerPayments,
      offered: isDeeded,
    },
    news: {
      title: t`Site news`,
      hint: t`How the works are going`,
      icon: HardHat,
      Page: News,
      offered: ({ step }: Sale) => step !== 'cancelled',
    },
    handover: {
      title: t`Keys and warranties`,
      hint: t`Your appointment, then your report`,
      icon: KeyRound,
      Page: HandoverCards,
      offered: isDeeded,
    },
    snags: {
      title: t`Defects and repairs`,
      hint: t`Report a defect, follow its repair`,
      icon: Wrench,
      Page: BuyerSnags,
      offered: isDeeded,
    },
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

export function SectionMenu({ sale }: { sale: Sale }) {
  const saleId = sale.id
  const open = useOpenSection(saleId)
  const latest = useRead(listMessages, { params: { id: saleId }, query: { limit: 1 } }).data?.items[0]
  const news: Partial<Record<SectionName, string>> = {
    messages: latest && `${latest.authorName}, ${relativeDay(dayOfMoment(latest.at))}`,
  }
  return (
    <Card style={{ paddingVertical: 4 }}>
      <Divided>
        {sectionNames.map((name) => {
          const { title, hint, icon, offered } = sectionOf(name)
          if (offered && !offered(sale)) return null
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

function News({ sale }: { sale: Sale }) {
  return <NewsFeed projectId={sale.projectId} />
}

function Messages({ sale }: { sale: Sale }) {
  return (
    <Card style={{ paddingTop: 8 }}>
      <Discussion sale={sale} />
    </Card>
  )
}
