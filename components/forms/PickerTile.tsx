import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useContentSize } from '../theme/useContentSize';
import { useChoiceStyles } from './useChoiceStyles';

interface PickerTileProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

/** A grid cell that leads to the next step, unlike an `Option`, which stays selected. */
export function PickerTile({ icon, title, description, onPress }: PickerTileProps): ReactElement {
  const choiceStyles = useChoiceStyles();
  const { isCompact } = useContentSize();
  return (
    <Touchable label={`${title}, ${description}`} onPress={onPress} style={[choiceStyles.outline, styles.tile]}>
      <Icon name={icon} color="accent" size={28} />
      <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 9, paddingHorizontal: 2 },
  title: { marginTop: 2 },
});
