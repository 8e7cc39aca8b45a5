import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useActions } from '@/hooks/useAppStore';
import { hasCapacity, type Plan } from '@/services/planning/plan';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { Button } from '../common/Button';
import { getHighlightHref } from '../screen/routes';

export function AddPlanButton({ panelId, plan }: { panelId: string; plan: Plan }): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { addPlan, showNotice } = useActions();
  const { addition, panelName, topLevelPanelName } = plan;
  const replacesEquipment = plan.replacedNames.length > 0;

  function savePlan(destination: 'panel' | 'copy'): void {
    const path = addPlan(panelId, addition, destination);
    if (!path) return;
    showNotice(`${addition.name} added as planned`);
    router.dismissAll();
    router.push(getHighlightHref(path));
  }

  const panelAction: SheetAction = {
    label: 'In this panel',
    description: panelName,
    icon: 'view-grid-plus-outline',
    onPress: () => savePlan('panel'),
  };
  const copyAction: SheetAction = {
    label: `In a copy of ${topLevelPanelName}`,
    description: replacesEquipment
      ? 'This plan replaces equipment, so your real map is kept as it is'
      : 'Keeps your real map as it is, to compare',
    icon: 'content-copy',
    onPress: () => savePlan('copy'),
  };
  return (
    <>
      <Button
        label="Add to panel as planned"
        variant={plan.capacity && hasCapacity(plan.capacity) ? 'primary' : 'tonal'}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title="Where should it go?"
          actions={replacesEquipment ? [copyAction] : [panelAction, copyAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
