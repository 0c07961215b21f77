import type { TemplateKind } from '@crm/domain/documents/contract'
import type { mergeFields } from '@crm/domain/documents/merge-fields'
import { t } from '@lingui/core/macro'

export function templateKindLabel(kind: TemplateKind): string {
  return kind === 'contract' ? t`Contract` : t`Letter`
}

export function mergeGroupLabel(group: keyof typeof mergeFields): string {
  return {
    document: t`Document`,
    organization: t`Organization`,
    project: t`Project`,
    sale: t`Sale`,
    buyer: t`First buyer`,
    unit: t`Main lot`,
    buyers: t`Each buyer`,
    units: t`Each lot`,
    vatLines: t`Each VAT rate`,
    annexes: t`Each annex`,
  }[group]
}
