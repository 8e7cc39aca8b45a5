import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

/** The outline shared by options, chips and picker tiles. */
export const useChoiceStyles = createStylesHook((colors) => ({
  outline: {
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { borderStyle: 'dashed', backgroundColor: 'transparent' },
}));
