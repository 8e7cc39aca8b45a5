import type { ReactElement } from 'react';
import { PanelForm } from '@/components/panelForm/PanelForm';

export default function NewPanelRoute(): ReactElement {
  return <PanelForm />;
}
