import { getPlan } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import { Image } from 'react-native'
import { useFile } from '../../data/actions'
import { usePicture } from '../../data/pictures'
import { Icon } from '../../ui/icon'
import { Text } from '../../ui/text'
import { makeStyles, radius } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'

interface PlanProps {
  unitId: string
  /** Any text that changes when the plan is replaced. */
  version?: string
  /** When it is known, a PDF is not fetched before it is asked for. */
  contentType?: string | null
}

/** A unit's plan, which opens on a tap. A picture is shown; a PDF is a tile. */
export function Plan({ unitId, version, contentType }: PlanProps) {
  const styles = useStyles()
  const input = { params: { id: unitId } }
  const file = useFile(getPlan)
  const { address, loading } = usePicture(getPlan, input, {
    version,
    enabled: contentType !== 'application/pdf',
  })
  const label = t`Open the plan`
  return (
    <Touchable
      aria-label={label}
      feedback="fade"
      onPress={() => file.open(input)}
      style={[styles.frame, address || loading ? styles.picture : styles.tile]}
    >
      {address && <Image source={{ uri: address }} resizeMode="contain" style={styles.image} />}
      {!address && !loading && (
        <>
          <Icon glyph={FileText} color="accent" />
          <Text strong color="accent">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.page },
  picture: { width: '100%', aspectRatio: 1.7, maxHeight: 340 },
  image: { flex: 1, backgroundColor: colors.paper },
  tile: { minHeight: 56, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
}))
