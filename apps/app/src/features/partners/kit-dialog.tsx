import { addKitFile, getKit, getKitFile, getPlans, removeKitFile } from '@crm/domain/partners/kit-contract'
import type { Route } from '@crm/domain/route'
import { getPriceList } from '@crm/domain/stock/price-contract'
import type { Project } from '@crm/domain/stock/project-contract'
import { plural, t } from '@lingui/core/macro'
import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { useFile, useWrite } from '../../data/actions'
import { useRead } from '../../data/queries'
import type { RouteInput } from '../../data/transport'
import { currentLanguage } from '../../platform/language'
import { Divided } from '../../ui/card'
import { Dialog } from '../../ui/dialog'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Loaded } from '../../ui/states'
import { useTheme } from '../../ui/theme'
import { PickFileButton } from '../documents/pick-file-button'
import { RemoveButton } from '../stock/remove-button'

export function KitDialog({ project, onClose }: { project: Project; onClose: () => void }) {
  const { wide } = useTheme()
  const params = { id: project.id }
  const kit = useRead(getKit, { params })
  const { run, pending, progress } = useWrite(addKitFile)
  const manages = project.actions.includes('edit')
  const add = manages && (
    <PickFileButton
      label={t`Add a brochure`}
      grow={!wide}
      pending={pending}
      progress={progress}
      onPick={(file) => run({ params, file })}
    />
  )
  return (
    <Dialog title={t`Sales kit`} footer={add} onClose={onClose}>
      <Loaded read={kit}>
        {({ files, plans }) => (
          <Divided>
            {files.map(({ id, name }) => (
              <FileRow
                key={id}
                route={getKitFile}
                input={{ params: { id } }}
                title={name}
                trailing={
                  manages && (
                    <RemoveButton
                      route={removeKitFile}
                      id={id}
                      name={name}
                      effect={t`Nobody will be able to download it any more.`}
                      confirmLabel={t`Delete`}
                    />
                  )
                }
              />
            ))}
            {plans > 0 && (
              <FileRow
                route={getPlans}
                input={{ params }}
                title={t`Plans (ZIP)`}
                detail={plural(plans, { one: '# available unit', other: '# available units' })}
              />
            )}
            <FileRow
              route={getPriceList}
              input={{ params, query: { language: currentLanguage() } }}
              title={t`Price list (PDF)`}
            />
          </Divided>
        )}
      </Loaded>
    </Dialog>
  )
}

interface FileRowProps<R extends Route> {
  route: R
  input: RouteInput<R>
  title: string
  detail?: string
  trailing?: ReactNode
}

function FileRow<R extends Route & { output: 'file' }>({ route, input, ...item }: FileRowProps<R>) {
  const { accent } = useTheme().colors
  const { save, pending } = useFile(route)
  const icon = pending ? (
    <ActivityIndicator aria-hidden size={20} color={accent} />
  ) : (
    <Icon glyph={Download} size={20} color="accent" />
  )
  return <Item {...item} leading={icon} onPress={() => pending || save(input)} />
}
