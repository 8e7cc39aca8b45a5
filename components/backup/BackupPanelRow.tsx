import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { summarizePanel } from '@/services/load/panelSummary';
import type { Panel, PanelsById } from '@/services/panel/panelSchema';
import { formatDayAndTime } from '@/services/text/dates';
import { Callout } from '../common/Callout';
import { IconLabel } from '../common/IconLabel';
import { ListRow } from '../common/ListRow';
import { Toggle } from '../common/Toggle';
import { PanelThumbnail } from '../enclosure/PanelThumbnail';
import { SPACING } from '../theme/metrics';
import { useContentSize } from '../theme/useContentSize';

interface BackupPanelRowProps {
  panel: Panel;
  backupPanelsById: PanelsById;
  isSelected: boolean;
  /** Shown while the panel is selected. */
  warning: string | null;
  onToggle: () => void;
}

export function BackupPanelRow({
  panel,
  backupPanelsById,
  isSelected,
  warning,
  onToggle,
}: BackupPanelRowProps): ReactElement {
  const { isCompact } = useContentSize();
  const { name, sizeText, parentName, layout, updatedAtMs } = summarizePanel(panel, backupPanelsById);
  return (
    <>
      <View style={styles.row}>
        {!isCompact && (
          <View style={styles.thumbnail}>
            <PanelThumbnail layout={layout} width={38} height={56} />
          </View>
        )}
        <View style={styles.body}>
          <ListRow
            title={name}
            subtitle={sizeText}
            detail={
              <>
                {parentName !== undefined && (
                  <IconLabel icon="subdirectory-arrow-right" label={`Subpanel of ${parentName}`} />
                )}
                <IconLabel icon="pencil-outline" label={formatDayAndTime(new Date(updatedAtMs), new Date())} />
              </>
            }
            controls={<Toggle label={name} isOn={isSelected} onToggle={onToggle} />}
          />
        </View>
      </View>
      {isSelected && warning !== null && (
        <View style={styles.warning}>
          <Callout icon="help-circle" message={warning} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { paddingLeft: 14 },
  body: { flex: 1 },
  warning: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
