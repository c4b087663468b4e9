import {makeStyles, radius, size, space, typography} from '../../utils';

const {fontFamily, fontSize} = typography.value;

/** The outlined pill that every field is drawn as. */
export const usePillStyles = makeStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.link},
  invalid: {borderColor: colors.danger},
  value: {flex: 1},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    marginVertical: -size.outline,
    padding: 0,
    fontFamily,
    fontSize,
    // Android's font padding is asymmetric for Poppins, and would shift the text up.
    includeFontPadding: false,
    color: colors.text,
  },
}));
