import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AddBreakerForm } from '@/components/breakerForm/AddBreakerForm';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { usePanel } from '@/hooks/usePanel';
import { listVacancies } from '@/services/panel/vacancies';

export default function AddBreakerRoute(): ReactElement {
  const { panelId, slot } = useLocalSearchParams<{ panelId: string; slot: string }>();
  const panel = usePanel(panelId);
  // Resolved once: "Save and add next" fills this vacancy while the form stays open.
  const [firstVacancy] = useState(() => panel && listVacancies(panel).find((vacancy) => vacancy.slot === Number(slot)));
  if (!panel) return <NotFoundScreen recordName="panel" />;
  if (!firstVacancy) return <NotFoundScreen recordName="empty slot" />;
  return <AddBreakerForm panel={panel} firstVacancy={firstVacancy} />;
}
