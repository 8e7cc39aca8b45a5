import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { SPACING } from '../theme/metrics';
import { useChoiceStyles } from './useChoiceStyles';

interface OptionProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Disables the option, and replaces `description`. */
  disabledReason?: string | null;
  /** With a picture, the option is a full-width row. */
  picture?: ReactNode;
}

/** One choice of a radio group. */
export function Option({
  title,
  description,
  isSelected,
  onSelect,
  disabledReason,
  picture,
}: OptionProps): ReactElement {
  const choiceStyles = useChoiceStyles();
  const caption = disabledReason ?? description;
  const isDisabled = Boolean(disabledReason);
  const isRow = picture !== undefined;
  return (
    <Touchable
      role="radio"
      label={caption ? `${title}, ${caption}` : title}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        choiceStyles.outline,
        styles.option,
        isRow && styles.row,
        isSelected && choiceStyles.selected,
        isDisabled && choiceStyles.disabled,
      ]}
    >
      {isRow && <View style={isDisabled && styles.disabledPicture}>{picture}</View>}
      <View style={styles.texts}>
        <AppText
          variant={isRow ? 'bodyStrong' : 'headline'}
          color={isDisabled ? 'textMuted' : 'text'}
          isCentered={!isRow}
        >
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted" isCentered={!isRow}>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 9,
    paddingHorizontal: SPACING.xs,
  },
  row: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  disabledPicture: { opacity: 0.45 },
  texts: { flex: 1 },
});
