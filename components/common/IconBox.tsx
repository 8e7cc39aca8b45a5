import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconBoxProps {
  name: IconName;
  color?: ColorName;
  isLarge?: boolean;
}

export function IconBox({ name, color, isLarge }: IconBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isLarge && styles.largeBox]}>
      <Icon name={name} color={color} size={isLarge ? 40 : 22} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  largeBox: { width: 76, height: 76, borderRadius: RADIUS.sheet },
}));
