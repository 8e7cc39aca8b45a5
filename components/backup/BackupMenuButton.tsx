import { type ReactElement, useState } from 'react';
import { useActions, useAppSelector } from '@/hooks/useAppStore';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { formatCount } from '@/services/text/formatting';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

const MENU_TITLE = 'Backup and restore';

export function BackupMenuButton(): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { shareFullBackup } = useActions();
  const unreadablePanelCount = useAppSelector((state) => state.unreadablePanelCount);
  const { openRoute } = useScreenNavigation();
  const actions: SheetAction[] = [
    {
      label: 'Back up all panels',
      description:
        unreadablePanelCount === 0
          ? 'One file to keep, or to send to a new phone'
          : `Leaves out ${formatCount(unreadablePanelCount, 'panel')} that could not be read`,
      icon: 'tray-arrow-up',
      onPress: shareFullBackup,
    },
    {
      label: 'Restore from a backup',
      description: 'Adds panels and replaces none',
      icon: 'tray-arrow-down',
      onPress: () => openRoute('/restore'),
    },
  ];
  return (
    <>
      <IconButton icon="dots-horizontal" label={MENU_TITLE} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <ActionSheet title={MENU_TITLE} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
