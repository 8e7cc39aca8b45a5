import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { getPanelHref } from '../screen/routes';
import { DeletePanelDialog } from './DeletePanelDialog';

interface PanelMenuButtonProps {
  panelId: string;
  panelName: string;
  /** The screen that shows the button. */
  location: 'list' | 'panel';
}

export function PanelMenuButton({ panelId, panelName, location }: PanelMenuButtonProps): ReactElement {
  const [overlay, setOverlay] = useState<'menu' | 'deleteDialog' | null>(null);
  const { duplicatePanel, deletePanel, sharePanelBackup, showNotice } = useActions();
  const { openRoute, goBack } = useScreenNavigation();
  const params = { panelId };

  function copyPanel(): void {
    if (duplicatePanel(panelId)) showNotice(`A copy of ${panelName} is in your list.`);
  }

  function confirmDelete(): void {
    setOverlay(null);
    if (location === 'panel') goBack();
    deletePanel(panelId);
  }

  const listActions: SheetAction[] = [
    { label: 'Open', icon: 'arrow-right', onPress: () => openRoute(getPanelHref(panelId)) },
    { label: 'Rename', icon: 'pencil-outline', onPress: () => openRoute({ pathname: '/rename-panel', params }) },
  ];
  const panelActions: SheetAction[] = [
    {
      label: 'Panel settings',
      icon: 'tune-variant',
      onPress: () => openRoute({ pathname: '/panel-settings', params }),
    },
    {
      label: 'Door directory',
      icon: 'printer-outline',
      onPress: () => openRoute({ pathname: '/panel/[panelId]/directory', params }),
    },
  ];
  const actions: SheetAction[] = [
    ...(location === 'list' ? listActions : panelActions),
    {
      label: 'Compare',
      icon: 'compare-horizontal',
      onPress: () => openRoute({ pathname: '/panel/[panelId]/compare', params }),
    },
    { label: 'Duplicate', icon: 'content-copy', onPress: copyPanel },
    { label: 'Back up', icon: 'tray-arrow-up', onPress: () => sharePanelBackup(panelId) },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => setOverlay('deleteDialog') },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color={location === 'list' ? 'textMuted' : 'accent'}
        label={`Actions for ${panelName}`}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && <ActionSheet title={panelName} actions={actions} onClose={() => setOverlay(null)} />}
      {overlay === 'deleteDialog' && (
        <DeletePanelDialog
          panelId={panelId}
          panelName={panelName}
          onConfirm={confirmDelete}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}
