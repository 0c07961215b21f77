import { t } from '@lingui/core/macro'
import { reloadAppAsync } from 'expo'
import { Component, type ReactNode } from 'react'
import { reportError } from '../data/monitoring'
import { Pending } from '../ui/states'

/** Keeps the menu alive when a screen crashes or its code cannot be fetched. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError() {
    return { crashed: true }
  }

  override componentDidCatch(error: Error) {
    reportError(error)
  }

  override render() {
    if (!this.state.crashed) return this.props.children
    return (
      <Pending
        failure={t`This screen could not be shown. Check your connection.`}
        retry={() => void reloadAppAsync()}
      />
    )
  }
}
