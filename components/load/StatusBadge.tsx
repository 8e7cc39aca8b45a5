import type { ReactElement } from 'react';
import { type DisplayStatus, formatLoadPct, getStatusLabel, hasLoadPct } from '@/services/load/loadStatus';
import { Badge } from '../common/Badge';
import { STATUS_APPEARANCE } from './statusAppearance';

export function StatusBadge({ status, label }: { status: DisplayStatus; label: string }): ReactElement {
  const { tone, icon } = STATUS_APPEARANCE[status];
  return <Badge tone={tone} icon={icon} label={label} />;
}

export function LoadPctBadge({ status, loadPct }: { status: DisplayStatus; loadPct: number }): ReactElement {
  return <StatusBadge status={status} label={hasLoadPct(status) ? formatLoadPct(loadPct) : getStatusLabel(status)} />;
}
