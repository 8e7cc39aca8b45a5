import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBox } from './IconBox';
import { Touchable, type TouchableProps } from './Touchable';

const ROW_PADDING = 14;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Omitted at large text sizes, to leave its width to the text. */
  icon?: IconName;
  /** The color of the icon and the title. */
  color?: ColorName;
  /** Static content below the subtitle. */
  detail?: ReactNode;
  /** Static content at the end of the row, inside its touch target. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  /** Controls at the end of the row. They are siblings of its touch target, so that a screen reader can reach them. */
  controls?: ReactNode;
  onPress?: () => void;
  touchableProps?: Partial<TouchableProps>;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, color, detail, accessory, hasChevron, controls, onPress, touchableProps } = props;
  const styles = useStyles();
  const { isLargeText } = useContentSize();
  const content = (
    <>
      {icon && !isLargeText && <IconBox name={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {detail}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          {...touchableProps}
          onPress={onPress}
          style={styles.body}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.body}>
          {content}
        </View>
      )}
      {controls}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: ROW_PADDING,
    backgroundColor: colors.surface,
  },
  body: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingLeft: ROW_PADDING,
  },
  texts: { flex: 1 },
}));
