import { useEffect, useEffectEvent, useState } from 'react'
import type { PickedFile } from './files'
import { asPicked } from './files.web'

/** Takes the files dropped anywhere in the window: on a near miss the browser would leave the app to show them. */
export function useFileDrop(onDrop: (files: PickedFile[]) => void, enabled: boolean) {
  const [hovering, setHovering] = useState(false)
  const follow = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return
    event.preventDefault()
    setHovering(event.type === 'dragover' || event.relatedTarget !== null)
    const files = Array.from(event.dataTransfer.files, asPicked)
    if (event.type === 'drop' && files.length > 0) onDrop(files)
  })
  useEffect(() => {
    if (!enabled) return undefined
    const listening = new AbortController()
    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      window.addEventListener(type, (event) => follow(event), { signal: listening.signal })
    return () => listening.abort()
  }, [enabled])
  return { possible: matchMedia('(hover: hover)').matches, hovering: enabled && hovering }
}
