import { useEffect, useState } from 'react'

export function useFontsSettled(files: Record<string, string>): boolean {
  const [settled, setSettled] = useState(false)
  useEffect(() => {
    const faces = Object.entries(files).map(([family, file]) => new FontFace(family, `url("${file}")`))
    for (const face of faces) document.fonts.add(face)
    void Promise.allSettled(faces.map((face) => face.load())).then(() => setSettled(true))
  }, [files])
  return settled
}
