import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';

interface DisclosureProps extends PropsWithChildren {
  label: string;
  /** True when a current value is among `children`. The section opens each time this becomes true. */
  containsSelection: boolean;
}

export function Disclosure({ label, containsSelection, children }: DisclosureProps): ReactElement {
  const [isOpen, setIsOpen] = useState(containsSelection);
  const [previousContainsSelection, setPreviousContainsSelection] = useState(containsSelection);
  if (containsSelection !== previousContainsSelection) {
    setPreviousContainsSelection(containsSelection);
    if (containsSelection) setIsOpen(true);
  }
  return (
    <>
      <Touchable label={label} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <AppText variant="bodyStrong" color="accent" style={styles.label}>
          {label}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="accent" />
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
