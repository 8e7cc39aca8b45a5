import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GRADIENTS, HARDWARE_COLORS, HARDWARE_SHADOWS } from '../theme/hardware';
import { RADIUS } from '../theme/metrics';
import { ColorSchemeContext } from '../theme/useTheme';
import { Screw } from './Screw';
import { RECESS_PADDING } from './useEnclosureMetrics';

/** A steel cover with a screw in each corner. Its content uses the dark colors in both themes. */
export function SteelPlate({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <View {...viewProps}>
        <View style={[styles.layer, styles.clip]}>
          <LinearGradient {...GRADIENTS.steel} style={styles.strip} />
        </View>
        <View style={[styles.layer, styles.edge]} />
        <Screw angleDegrees={35} style={[styles.top, styles.left]} />
        <Screw angleDegrees={-20} style={[styles.top, styles.right]} />
        <Screw angleDegrees={80} style={[styles.bottom, styles.left]} />
        <Screw angleDegrees={15} style={[styles.bottom, styles.right]} />
        {children}
      </View>
    </ColorSchemeContext>
  );
}

/** The opening in a plate that holds the breakers. */
export function Recess({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.recess, style]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, borderRadius: RADIUS.card },
  clip: { overflow: 'hidden' },
  // iOS rasterizes a gradient at its layout size, tens of megabytes for a tall panel, so a short strip is stretched.
  strip: { position: 'absolute', top: '45%', width: '100%', height: '10%', transform: [{ scaleY: 11 }] },
  edge: { boxShadow: HARDWARE_SHADOWS.enclosure },
  top: { position: 'absolute', top: 11 },
  bottom: { position: 'absolute', bottom: 11 },
  left: { left: 8 },
  right: { right: 8 },
  recess: {
    padding: RECESS_PADDING,
    borderRadius: 10,
    backgroundColor: HARDWARE_COLORS.recess,
    boxShadow: HARDWARE_SHADOWS.recess,
  },
});
