/** On a phone a tap does not take the focus from a field, so there is nothing to wait for. */
export function afterClick(act: () => void): void {
  act()
}
