import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native'
import { type ComponentRef, useCallback, useRef } from 'react'
import type { TextInput } from 'react-native'

/** Makes the address of a discussion, which has a query already, open at its end. */
export const toReply = (address: string) => `${address}&reply=true`

/** The ref of the box to answer in. Focusing it brings the newest messages, just above, into view. */
export function useReplyBox() {
  const box = useRef<ComponentRef<typeof TextInput>>(null)
  const navigation = useNavigation<{ setParams: (params: { reply: undefined }) => void }>()
  const { reply }: { reply?: string } = useRoute().params ?? {}
  useFocusEffect(
    useCallback(() => {
      if (!reply) return
      box.current?.focus()
      navigation.setParams({ reply: undefined })
    }, [navigation, reply]),
  )
  return box
}
