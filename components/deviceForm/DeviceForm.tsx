import { dequal } from 'dequal/lite';
import type { Href } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useModalForm } from '@/hooks/useModalForm';
import { usePanelSelector } from '@/hooks/usePanel';
import { type DeviceDraft, parseDeviceDraft } from '@/services/devices/deviceDraft';
import { describeVoltageMismatch, findPreset } from '@/services/devices/presets';
import { isSameRoom, listRoomChoices } from '@/services/devices/rooms';
import type { DeviceSettings } from '@/services/panel/deviceEdits';
import { MAX_NAME_LENGTH, MAX_ROOM_LENGTH } from '@/services/panel/limits';
import type { Voltage } from '@/services/panel/panelSchema';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconLabel } from '../common/IconLabel';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';
import { getDeviceIcon } from '../devices/deviceIcons';
import { Chip, ChipGroup } from '../forms/Chip';
import { FormScreen } from '../forms/FormScreen';
import { MoveAndDeleteButtons } from '../forms/MoveAndDeleteButtons';
import { TextField } from '../forms/TextField';
import { PowerField } from './PowerField';

interface DeviceFormProps {
  title: string;
  panelId: string;
  voltage: Voltage;
  initialDraft: DeviceDraft;
  /** Returns whether the device was saved. */
  onSave: (settings: DeviceSettings) => boolean;
  /** For a new device: returns to the picker. */
  onChangeDevice?: () => void;
  savedDeviceActions?: { moveHref: Href; onDelete: () => void };
}

export function DeviceForm(props: DeviceFormProps): ReactElement {
  const { title, panelId, voltage, initialDraft, onSave, onChangeDevice, savedDeviceActions } = props;
  const [draft, setDraft] = useState(initialDraft);
  const [isChangePending, setIsChangePending] = useState(false);
  const isDirty = !dequal(draft, initialDraft);
  const form = useModalForm(isDirty);
  const roomChoices = usePanelSelector(panelId, listRoomChoices) ?? [];
  const { name, watts, room, settings } = parseDeviceDraft(draft, voltage, roomChoices);
  const voltageHint = describeVoltageMismatch(draft.presetKey, voltage);

  function changeDraft(patch: Partial<DeviceDraft>): void {
    setDraft({ ...draft, ...patch });
  }

  function saveDevice(nextHref?: Href): void {
    if (settings && onSave(settings)) form.closeForm(nextHref);
  }

  function changeDevice(): void {
    if (isDirty) setIsChangePending(true);
    else onChangeDevice?.();
  }

  function deleteDevice(): void {
    form.closeForm();
    savedDeviceActions?.onDelete();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      canSave={settings !== null}
      onSave={() => saveDevice()}
      footer={
        savedDeviceActions && (
          <MoveAndDeleteButtons
            isDirty={isDirty}
            canSave={settings !== null}
            onMove={() => saveDevice(savedDeviceActions.moveHref)}
            onDelete={deleteDevice}
          />
        )
      }
    >
      <ListGroup>
        <ListRow
          icon={getDeviceIcon(draft.presetKey)}
          title={findPreset(draft.presetKey)?.name ?? 'Custom device'}
          subtitle={`On a ${voltage} V circuit`}
          detail={voltageHint && <IconLabel icon="information-outline" label={voltageHint} />}
          controls={onChangeDevice && <TextButton label="Change" onPress={changeDevice} />}
        />
      </ListGroup>
      <TextField
        label="Name"
        autoFocus={initialDraft.name === ''}
        value={draft.name}
        onChangeText={(text) => changeDraft({ name: text })}
        characterLimit={MAX_NAME_LENGTH}
        error={name.error}
      />
      <PowerField draft={draft} watts={watts} voltage={voltage} onChange={changeDraft} />
      <TextField
        label="Room (optional)"
        placeholder="Type one, or tap below"
        value={draft.room}
        onChangeText={(text) => changeDraft({ room: text })}
        characterLimit={MAX_ROOM_LENGTH}
        error={room.error}
      />
      <ChipGroup>
        {roomChoices.map((choice) => {
          const isSelected = isSameRoom(choice, draft.room);
          return (
            <Chip
              key={choice}
              label={choice}
              isSelected={isSelected}
              onPress={() => changeDraft({ room: isSelected ? '' : choice })}
            />
          );
        })}
      </ChipGroup>
      {isChangePending && onChangeDevice && (
        <ConfirmDialog
          title="Choose another device?"
          message="What you entered for this one hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onChangeDevice}
          onCancel={() => setIsChangePending(false)}
        />
      )}
    </FormScreen>
  );
}
