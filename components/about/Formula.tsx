import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

export function Formula({ lines }: { lines: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.formula}>
      {lines.map((line) => (
        <AppText key={line} variant="bodyStrong" isCentered>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  formula: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
