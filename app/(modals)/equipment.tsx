import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EquipmentForm } from '@/components/homeReview/EquipmentForm';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanelSelector } from '@/hooks/usePanel';
import { type EquipmentRequest, startEquipmentEdit } from '@/services/planning/equipmentDraft';

export default function EquipmentRoute(): ReactElement {
  const { panelId, ...request } = useLocalSearchParams<{ panelId: string } & EquipmentRequest>();
  const edit = usePanelSelector(panelId, (panel, panelsById) => startEquipmentEdit(panel, panelsById, request));
  return edit ? <EquipmentForm edit={edit} /> : <NotFoundScreen recordName="device" />;
}
