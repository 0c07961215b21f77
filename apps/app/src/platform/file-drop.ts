import type { PickedFile } from './files'

/** Files are not dragged onto a phone's app. */
export function useFileDrop(_onDrop: (files: PickedFile[]) => void, _enabled: boolean) {
  return { possible: false, hovering: false }
}
