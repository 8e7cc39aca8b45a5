import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePanelSummary } from '@/hooks/usePanelSummary';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { formatDay, formatDayAndTime } from '@/services/text/dates';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconLabel } from '../common/IconLabel';
import { Touchable } from '../common/Touchable';
import { PanelThumbnail } from '../enclosure/PanelThumbnail';
import { StatusBadge } from '../load/StatusBadge';
import { STATUS_APPEARANCE } from '../load/statusAppearance';
import { PanelMenuButton } from '../panel/PanelMenuButton';
import { getPanelHref } from '../screen/routes';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

export function PanelCard({ panelId }: { panelId: string }): ReactElement | null {
  const styles = useStyles();
  const summary = usePanelSummary(panelId);
  const { openRoute } = useScreenNavigation();
  if (!summary) return null;

  const { name, sizeText, parentName, layout, worstStatus, legImbalance } = summary;
  const formatDate = summary.hasDuplicateName ? formatDayAndTime : formatDay;
  const editedText = formatDate(new Date(summary.updatedAtMs), new Date());
  const parentText = parentName && `Subpanel of ${parentName}`;
  const isEmpty = layout.breakers.length === 0;
  const statusText = isEmpty ? 'Empty' : worstStatus.text;
  const label = [name, sizeText, parentText, statusText, legImbalance?.text, `edited ${editedText}`]
    .filter(Boolean)
    .join(', ');

  return (
    <View>
      <Touchable label={label} onPress={() => openRoute(getPanelHref(panelId))} style={styles.card}>
        <PanelThumbnail layout={layout} width={56} height={82} />
        <View style={styles.texts}>
          <AppText variant="headline" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {sizeText}
          </AppText>
          {parentText !== undefined && <IconLabel icon="subdirectory-arrow-right" label={parentText} />}
          {legImbalance && (
            <IconLabel
              icon="scale-unbalanced"
              label={legImbalance.text}
              color={STATUS_APPEARANCE[legImbalance.status].text}
            />
          )}
          <View style={styles.statusRow}>
            {isEmpty ? (
              <Badge tone="neutral" icon={null} label={statusText} />
            ) : (
              <StatusBadge status={worstStatus.status} label={statusText} />
            )}
            <AppText variant="caption" color="textMuted">
              {editedText}
            </AppText>
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <PanelMenuButton panelId={panelId} panelName={name} location="list" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 1 },
  name: { marginRight: 36 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginTop: 10,
  },
  menuButton: { position: 'absolute', top: 7, right: 6 },
}));
