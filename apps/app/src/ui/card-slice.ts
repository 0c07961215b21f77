import { makeStyles, radius } from './theme'

/** A card cut into the rows of a virtual list, which draws only those in view. */
export const useCardSlices = makeStyles(({ colors }) => ({
  any: {
    paddingHorizontal: 16,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}))

/** What a slice's padding and borders take from its width. */
export const SLICE_SIDES = 34
