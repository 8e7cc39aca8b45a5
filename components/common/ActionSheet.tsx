import { type ReactElement, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';

const MAX_SHEET_WIDTH = 520;

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Also called before the `onPress` of an action. */
  onClose: () => void;
}

/** The app's only menu. It is visible while mounted; Android back closes it. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On iOS, Paper applies `maxWidth` and `maxHeight` to only one of a surface's two layers, so sizes are explicit.
  const { width, height } = useWindowDimensions();
  const hasRunActionRef = useRef(false);

  function runAction(action: SheetAction): void {
    // The second tap of a double tap can arrive before the sheet unmounts.
    if (hasRunActionRef.current) return;
    hasRunActionRef.current = true;
    onClose();
    action.onPress();
  }

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Close menu"
        style={styles.overlay}
        contentContainerStyle={[styles.sheet, { width: Math.min(width, MAX_SHEET_WIDTH) }]}
      >
        <ScrollView
          style={{ maxHeight: height * 0.9 }}
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <AppText role="heading" variant="headline" isCentered>
            {title}
          </AppText>
          <ListGroup>
            {actions.map((action, index) => (
              <ListRow
                key={index}
                icon={action.icon}
                title={action.label}
                subtitle={action.description}
                color={action.isDestructive ? 'red' : 'text'}
                onPress={() => runAction(action)}
              />
            ))}
          </ListGroup>
          <Button label="Cancel" variant="neutral" onPress={onClose} />
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  content: { gap: 14, paddingHorizontal: SPACING.lg, paddingTop: 20 },
}));
