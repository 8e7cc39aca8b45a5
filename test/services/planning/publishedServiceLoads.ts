// Published worked examples. docs/calculations.md lists the sources.
// A load is [category, va] or [category, va, { isNew, unitCount }]; appliances are summed.

export const PUBLISHED_SERVICE_LOADS = [
  {
    title: 'NEC Annex D2(a)',
    method: '220.82',
    home: { floorAreaSqFt: 1500, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 12000 + 2500 + 1200 + 5000],
      ['roomResistanceHeat', 9000, { unitCount: 5 }],
      ['cooling', 1380],
    ],
    expectedVa: 21480,
  },
  {
    title: 'NEC Annex D2(b)',
    method: '220.82',
    home: { floorAreaSqFt: 1500, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 4000 + 4000 + 5100 + 4500 + 1200 + 5000],
      ['cooling', 10080, { unitCount: 6 }],
      ['roomResistanceHeat', 1500, { unitCount: 1 }],
    ],
    expectedVa: 29200,
  },
  {
    title: 'JADE Learning, 2,800 sq ft',
    method: '220.82',
    home: { floorAreaSqFt: 2800, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 14000 + 3000 + 5000 + 1500],
      ['centralResistanceHeat', 15000],
      ['cooling', 6960],
    ],
    expectedVa: 30310,
  },
  {
    title: 'Annex D2(b) with a charger',
    method: '220.82',
    home: { floorAreaSqFt: 1500, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 4000 + 4000 + 5100 + 4500 + 1200 + 5000],
      ['cooling', 10080, { unitCount: 6 }],
      ['roomResistanceHeat', 1500, { unitCount: 1 }],
      ['evse', 11520, { isNew: true }],
    ],
    expectedVa: 33808,
  },
  {
    title: 'TypeHaus starter house',
    method: '120.82',
    home: { floorAreaSqFt: 2758, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 12000 + 5000 + 4500 + 1200 + 288 + 100],
      ['furnaceBlower', 1236],
      ['heatPump', 3312],
      ['evse', 3840],
    ],
    expectedVa: 25688,
  },
  {
    title: 'OpenStudio-HPXML baseline',
    method: '220.83',
    home: { floorAreaSqFt: 1228, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 60 + 559],
      ['furnaceBlower', 499.5],
      ['cooling', 3383.5],
    ],
    expectedVa: 9674.6,
  },
  {
    title: 'OpenStudio-HPXML upgrade, part A',
    method: '220.83',
    home: { floorAreaSqFt: 1228, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 60 + 559 + 4500 + 5760 + 12000],
      ['evse', 1650, { isNew: true }],
      ['heatPump', 16942],
    ],
    expectedVa: 24662.0,
  },
  {
    title: 'Homeowners Hub, 1,000 sq ft',
    method: '220.83',
    home: { floorAreaSqFt: 1000, smallApplianceCircuitCount: 3, laundryCircuitCount: 0 },
    loads: [['appliance', 8000 + 5000 + 1000]],
    expectedVa: 13400,
  },
  {
    title: 'ResStock 260266 before an upgrade',
    method: '220.83',
    home: { floorAreaSqFt: 2176, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 5760 + 12000 + 9200 + 1200],
      ['heatPump', 1247.7868],
    ],
    expectedVa: 20974.3,
  },
  {
    title: 'OpenStudio-HPXML upgrade, part B',
    method: '220.83',
    home: { floorAreaSqFt: 1228, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 60 + 559 + 4500 + 5760 + 12000],
      ['evse', 1650, { isNew: true }],
      ['heatPump', 16942, { isNew: true }],
    ],
    expectedVa: 34827.2,
  },
  {
    title: 'OpenStudio-HPXML upgrade with a pool',
    method: '220.83',
    home: { floorAreaSqFt: 1228, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 60 + 559 + 4500 + 5760 + 12000 + 1491 + 5100],
      ['evse', 1650, { isNew: true }],
      ['heatPump', 16942, { isNew: true }],
    ],
    expectedVa: 37463.6,
  },
  {
    title: 'ResStock 261516 after an upgrade',
    method: '220.83',
    home: { floorAreaSqFt: 1138, smallApplianceCircuitCount: 2, laundryCircuitCount: 1 },
    loads: [
      ['appliance', 4500 + 5760],
      ['heatPump', 8243.52313, { isNew: true }],
    ],
    expectedVa: 20313.1,
  },
];
