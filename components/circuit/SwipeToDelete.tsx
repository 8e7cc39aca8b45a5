import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../common/Icon';
import { createStylesHook } from '../theme/useTheme';

const DELETE_SWIPE_DISTANCE = 110;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The row must ignore presses while `isSwiping`, because releasing a swipe can press the control under the finger. */
  renderRow: (isSwiping: boolean) => ReactNode;
}

function DeleteBackground(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <Icon name="trash-can-outline" color="red" size={24} />
    </View>
  );
}

export function SwipeToDelete({ onDelete, renderRow }: SwipeToDeleteProps): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onDelete}
    >
      {renderRow(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 28,
    backgroundColor: colors.redTint,
  },
}));
