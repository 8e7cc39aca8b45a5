import { describeMissingSubpanels, selectInitialPanelIds } from '@/services/backup/restoreSelection';
import { buildBreaker, buildPanel, buildPanelsById } from '../../support/factories';

const HOUSE = buildPanel({
  id: 'house',
  updatedAt: '2026-06-01T12:00:00.000Z',
  breakers: [
    buildBreaker({ slot: 1, poles: 2, subpanelId: 'garage' }),
    buildBreaker({ slot: 2, poles: 2, subpanelId: 'shed' }),
  ],
});
const BACKUP_PANELS = buildPanelsById(...['cabin', 'garage', 'shed'].map((id) => buildPanel({ id })), HOUSE);

test.each([
  [4, ['house', 'garage', 'shed', 'cabin']],
  [3, ['house', 'garage', 'shed']],
  [2, ['cabin']],
  [0, []],
])('with a remainingCount of %i, selects only complete homes: %j', (remainingCount, expectedIds) => {
  expect(selectInitialPanelIds(BACKUP_PANELS, remainingCount)).toEqual(expectedIds);
});

test.each([
  [['garage', 'shed'], null],
  [['garage'], 'Without its subpanel, the breaker in slot 2/4 will show “Load unknown”.'],
  [[], 'Without their subpanels, the breakers in slots 1/3 and 2/4 will show “Load unknown”.'],
])('with the subpanels %j selected, the warning is %j', (selectedIds, expectedWarning) => {
  expect(describeMissingSubpanels(HOUSE, selectedIds)).toBe(expectedWarning);
});
