import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { useRemainingPanelCount } from '@/hooks/usePanel';
import { PANEL_LIMIT_MESSAGE } from '@/services/panel/limits';
import type { BackupPickResult } from '@/store/fileActions';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { EmptyState } from '../common/EmptyState';
import { IconBox } from '../common/IconBox';
import { ModalScreen } from '../screen/ModalScreen';
import { ScreenFooter } from '../screen/Screen';
import { ScrollContent } from '../screen/ScrollContent';
import { RestoreSelectionScreen } from './RestoreSelectionScreen';

export function RestoreScreen(): ReactElement {
  const { pickBackup } = useActions();
  const isAtLimit = useRemainingPanelCount() === 0;
  const [result, setResult] = useState<BackupPickResult | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function chooseFile(): Promise<void> {
    setIsPicking(true);
    const newResult = await pickBackup();
    setIsPicking(false);
    if (newResult.status !== 'canceled') setResult(newResult);
    if (newResult.status === 'invalid') AccessibilityInfo.announceForAccessibility(newResult.message);
  }

  if (result?.status === 'valid') return <RestoreSelectionScreen backupPanels={result.panels} />;
  const isInvalid = result?.status === 'invalid';
  return (
    <ModalScreen
      title="Restore"
      footer={
        <ScreenFooter>
          <Button
            label={isInvalid ? 'Choose another file' : 'Choose a file'}
            icon="folder-open-outline"
            isLoading={isPicking}
            onPress={chooseFile}
          />
        </ScreenFooter>
      }
    >
      <ScrollContent>
        {isAtLimit && <Callout message={PANEL_LIMIT_MESSAGE} />}
        {isInvalid ? (
          <EmptyState
            illustration={<IconBox name="file-alert-outline" color="red" isLarge />}
            title="Can’t restore this file"
            message={`${result.message} Nothing was changed.`}
          />
        ) : (
          <EmptyState
            illustration="tray-arrow-down"
            title="Bring your panels back"
            message="Choose a Loadline backup file. You’ll see what it holds first, and nothing on this phone is replaced."
          />
        )}
      </ScrollContent>
    </ModalScreen>
  );
}
