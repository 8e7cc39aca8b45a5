// These checks share no code with the rules in `services`, so that a fault there cannot hide itself.

function listOccupiedPositions({ slot, poles, slotPosition }) {
  const lowerSlot = slot + 2;
  if (poles === 1) return slotPosition === null ? [`${slot}A`, `${slot}B`] : [`${slot}${slotPosition}`];
  if (slotPosition === 'A') return [`${slot}A`, `${lowerSlot}B`];
  if (slotPosition === 'B') return [`${slot}B`, `${lowerSlot}A`];
  return [`${slot}A`, `${slot}B`, `${lowerSlot}A`, `${lowerSlot}B`];
}

function listDuplicates(values) {
  const sortedValues = [...values].sort();
  return sortedValues.filter((value, index) => value === sortedValues[index - 1]);
}

export function listSlotViolations({ slotCount, breakers }) {
  const positions = breakers.flatMap(listOccupiedPositions);
  return [
    ...positions
      .filter((position) => parseInt(position, 10) < 1 || parseInt(position, 10) > slotCount)
      .map((position) => `position ${position} is outside slotCount ${slotCount}`),
    ...listDuplicates(positions).map((position) => `position ${position} has two breakers`),
  ];
}

function hasCycle(panelsById, panelId, ancestorIds = []) {
  if (ancestorIds.includes(panelId)) return true;
  const breakers = panelsById[panelId]?.breakers ?? [];
  return breakers.some(
    ({ subpanelId }) => subpanelId !== null && hasCycle(panelsById, subpanelId, [...ancestorIds, panelId]),
  );
}

export function listLinkViolations(panelsById) {
  const panels = Object.values(panelsById);
  const feeders = panels.flatMap(({ breakers }) => breakers).filter(({ subpanelId }) => subpanelId !== null);
  return [
    ...feeders.filter(({ poles }) => poles !== 2).map(({ id }) => `feeder ${id} is not double-pole`),
    ...listDuplicates(feeders.map(({ subpanelId }) => subpanelId)).map((id) => `panel ${id} has two feeders`),
    ...panels.filter(({ id }) => hasCycle(panelsById, id)).map(({ id }) => `panel ${id} feeds a cycle`),
  ];
}

function listRecordViolations({ breakers }) {
  const paths = breakers.flatMap(({ id, devices }) => [id, ...devices.map((device) => `${id}/${device.id}`)]);
  return [
    ...listDuplicates(paths).map((path) => `path ${path} has two records`),
    ...breakers
      .filter(({ poles, voltage }) => voltage !== poles * 120)
      .map(({ id }) => `voltage of ${id} is not 120 per pole`),
    ...breakers
      .filter((breaker) => breaker.isSpare && breaker.devices.length > 0)
      .map(({ id }) => `spare ${id} has devices`),
  ];
}

/** Returns a description of each rule that `panelsById` violates. */
export function listViolations(panelsById) {
  const panels = Object.values(panelsById);
  return [
    ...panels.flatMap(listSlotViolations),
    ...panels.flatMap(listRecordViolations),
    ...listLinkViolations(panelsById),
  ];
}
