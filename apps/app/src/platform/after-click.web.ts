let pressing = false
addEventListener('mousedown', () => (pressing = true), true)
addEventListener('mouseup', () => (pressing = false), true)

/** Waits for a click under way: an error that appeared during it would move its button from under the pointer. */
export function afterClick(act: () => void): void {
  if (pressing) addEventListener('mouseup', () => setTimeout(act), { capture: true, once: true })
  else act()
}
