/** Reads what people have of their server: its name, its address, or a whole link with a code. */
export function parseServerLink(typed: string): { server: string; code?: string; resets: boolean } | null {
  try {
    const { origin, pathname, searchParams } = new URL(
      /^https?:\/\//i.test(typed.trim()) ? typed.trim() : `https://${typed.trim()}`,
    )
    const resets = pathname === '/reset-password'
    const code = resets || pathname === '/invitation' ? searchParams.get('code') : null
    return { server: origin, code: code ?? undefined, resets }
  } catch {
    return null
  }
}
