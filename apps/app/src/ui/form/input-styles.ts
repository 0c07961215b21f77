import { fonts, makeStyles, radius } from '../theme'

export const useInputStyles = makeStyles(({ colors, fontSize, target }) => ({
  frame: {
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.tones.red.text, boxShadow: `inset 0 0 0 1px ${colors.tones.red.text}` },
  locked: { backgroundColor: colors.page },
  text: { color: colors.text, fontFamily: fonts.regular, fontSize },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize,
  },
  multiline: { minHeight: 76, paddingVertical: 8, textAlignVertical: 'top' },
}))
