import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import type { Directory } from '@/services/directory/directory';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Screen, ScreenFooter } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollContent } from '../screen/ScrollContent';
import { DirectoryCard } from './DirectoryCard';
import { UnprintableNamesCallout } from './UnprintableNamesCallout';

interface DirectoryScreenProps {
  panelId: string;
  directory: Directory;
}

function describePrintout({ entries, rooms }: Directory): string {
  if (entries.every(({ rating }) => rating === null)) {
    return 'No breakers yet. Add them to fill in this card, or print it blank and write on it at the panel.';
  }
  const advice = 'Print this card and tape it inside the panel’s door.';
  return rooms.length === 0 ? advice : `${advice} The PDF also lists each room’s devices.`;
}

export function DirectoryScreen({ panelId, directory }: DirectoryScreenProps): ReactElement {
  const { shareDirectory } = useActions();
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf(): Promise<void> {
    setIsSharing(true);
    // Rendering the PDF blocks the JavaScript thread, so the spinner needs a frame first.
    await new Promise(requestAnimationFrame);
    await shareDirectory(panelId);
    setIsSharing(false);
  }

  return (
    <Screen
      header={<ScreenHeader title="Door directory" />}
      footer={
        <ScreenFooter>
          <Button label="Print or share PDF" icon="printer-outline" isLoading={isSharing} onPress={sharePdf} />
        </ScreenFooter>
      }
    >
      <ScrollContent>
        <UnprintableNamesCallout panelId={panelId} />
        <Callout icon="door-open" message={describePrintout(directory)} />
        <DirectoryCard directory={directory} />
      </ScrollContent>
    </Screen>
  );
}
