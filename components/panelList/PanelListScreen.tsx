import type { ReactElement } from 'react';
import { useActions, useAppSelector } from '@/hooks/useAppStore';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { MAX_PANEL_COUNT, PANEL_LIMIT_MESSAGE } from '@/services/panel/limits';
import { listPanelsByHome } from '@/services/panel/subpanels';
import { BackupMenuButton } from '../backup/BackupMenuButton';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { TextButton } from '../common/TextButton';
import { Screen, ScreenFooter } from '../screen/Screen';
import { LargeHeader } from '../screen/ScreenHeader';
import { ScrollContent } from '../screen/ScrollContent';
import { getPanelHref } from '../screen/routes';
import { EmptyPanelList } from './EmptyPanelList';
import { PanelCard } from './PanelCard';

export function PanelListScreen(): ReactElement {
  const panelIds = useAppSelector(({ panelsById }) => listPanelsByHome(panelsById).map((panel) => panel.id));
  const { addSampleHome, showNotice } = useActions();
  const { isFocused, openRoute } = useScreenNavigation();
  const isEmpty = panelIds.length === 0;
  const isAtLimit = panelIds.length >= MAX_PANEL_COUNT;

  function openNewPanel(): void {
    if (isAtLimit) showNotice(PANEL_LIMIT_MESSAGE);
    else openRoute('/new-panel');
  }

  function openSampleHome(): void {
    if (!isFocused()) return;
    const panelId = addSampleHome();
    if (panelId) openRoute(getPanelHref(panelId));
  }

  return (
    <Screen
      header={
        <LargeHeader
          title="Panels"
          actions={
            <>
              <Badge tone="neutral" icon={null} label={`${panelIds.length} / ${MAX_PANEL_COUNT}`} />
              {!isEmpty && <BackupMenuButton />}
            </>
          }
        />
      }
      footer={
        <ScreenFooter>
          <Button
            label="New panel"
            icon="plus"
            variant={isAtLimit ? 'unavailable' : 'primary'}
            onPress={openNewPanel}
          />
          {isEmpty && <Button label="Try a sample home" variant="tonal" onPress={openSampleHome} />}
          {isEmpty && <TextButton label="Restore from a backup" onPress={() => openRoute('/restore')} />}
        </ScreenFooter>
      }
    >
      {isEmpty ? (
        <EmptyPanelList />
      ) : (
        <ScrollContent>
          {panelIds.map((panelId) => (
            <PanelCard key={panelId} panelId={panelId} />
          ))}
        </ScrollContent>
      )}
    </Screen>
  );
}
