import type { KeyScope, WebhookEvent } from '@crm/domain/integrations/contract'
import { t } from '@lingui/core/macro'

export function scopeLabel(scope: KeyScope): string {
  return { leads: t`Post leads`, stock: t`Read the stock` }[scope]
}

export function eventLabel(event: WebhookEvent): string {
  return { 'unit.changed': t`Units`, 'option.changed': t`Options`, 'sale.changed': t`Sales` }[event]
}
