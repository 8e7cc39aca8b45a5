import { getPreset, type PresetKey } from '../devices/presets';
import type { CreateId } from '../services';
import { createBreaker } from './breakerEdits';
import { createDevice, type DeviceSettings } from './deviceEdits';
import { createPanel } from './panelEdits';
import type { Breaker, Panel } from './panelSchema';

type SampleDevice = Omit<DeviceSettings, 'room'> & { on: boolean };

interface SampleCircuit extends Pick<Breaker, 'slot' | 'rating' | 'label'> {
  hardware?: Partial<Pick<Breaker, 'poles' | 'slotPosition' | 'protectionType'>>;
  room: string;
  devices: SampleDevice[];
}

function createSampleDevice(presetKey: PresetKey, overrides: Partial<SampleDevice> = {}): SampleDevice {
  const { name, watts } = getPreset(presetKey);
  return { name, watts, presetKey, on: true, ...overrides };
}

const SAMPLE_CIRCUITS: SampleCircuit[] = [
  {
    slot: 1,
    rating: 20,
    label: 'Kitchen counter outlets',
    room: 'Kitchen',
    devices: [
      createSampleDevice('microwave'),
      createSampleDevice('toaster'),
      createSampleDevice('coffeeMaker', { on: false }),
      { name: 'Stand mixer', watts: 325, presetKey: null, on: false },
    ],
  },
  {
    slot: 2,
    rating: 30,
    label: 'Dryer',
    hardware: { poles: 2 },
    room: 'Laundry',
    devices: [createSampleDevice('dryer')],
  },
  {
    slot: 3,
    rating: 40,
    label: 'Range',
    hardware: { poles: 2 },
    room: 'Kitchen',
    devices: [createSampleDevice('electricRange')],
  },
  { slot: 6, rating: 20, label: 'Refrigerator', room: 'Kitchen', devices: [createSampleDevice('refrigerator')] },
  {
    slot: 7,
    rating: 15,
    label: 'Living room',
    hardware: { protectionType: 'afci' },
    room: 'Living room',
    devices: [
      createSampleDevice('tv'),
      createSampleDevice('lighting'),
      createSampleDevice('spaceHeater', { on: false }),
    ],
  },
  {
    slot: 8,
    rating: 15,
    label: 'Upstairs bathroom',
    hardware: { protectionType: 'gfci' },
    room: 'Bathroom',
    devices: [createSampleDevice('hairDryer')],
  },
  {
    slot: 9,
    rating: 15,
    label: 'Office',
    hardware: { slotPosition: 'A' },
    room: 'Office',
    devices: [createSampleDevice('computer')],
  },
  {
    slot: 9,
    rating: 15,
    label: 'Bedrooms',
    hardware: { slotPosition: 'B' },
    room: 'Bedroom',
    devices: [createSampleDevice('lighting', { name: 'Bedroom lights', watts: 240 })],
  },
  {
    slot: 10,
    rating: 30,
    label: 'Air conditioning',
    hardware: { poles: 2 },
    room: 'Outdoors',
    devices: [createSampleDevice('centralAc')],
  },
  { slot: 11, rating: 20, label: 'Kitchen island', room: 'Kitchen', devices: [createSampleDevice('slowCooker')] },
  { slot: 13, rating: 20, label: 'Dishwasher', room: 'Kitchen', devices: [createSampleDevice('dishwasher')] },
  {
    slot: 14,
    rating: 30,
    label: 'Water heater',
    hardware: { poles: 2 },
    room: 'Basement',
    devices: [createSampleDevice('waterHeater', { on: false })],
  },
  { slot: 15, rating: 20, label: 'Washer', room: 'Laundry', devices: [createSampleDevice('washer', { on: false })] },
  {
    slot: 17,
    rating: 15,
    label: 'Furnace',
    room: 'Basement',
    devices: [createSampleDevice('gasFurnace', { on: false })],
  },
  {
    slot: 18,
    rating: 20,
    label: 'Garage',
    hardware: { protectionType: 'gfci' },
    room: 'Garage',
    devices: [createSampleDevice('freezer'), createSampleDevice('garageDoorOpener', { on: false })],
  },
];

const SAMPLE_ANSWERS: Panel['serviceLoadInput'] = {
  floorAreaSqFt: 1800,
  servesWholeHome: true,
  disconnectRating: null,
  answeredTopics: ['other'],
  unmappedLoads: [],
};

/** Creates the panel behind "Try a sample home": one red circuit, two yellow ones, and free slots to plan with. */
export function createSampleHome(createId: CreateId): Panel {
  const panel = createPanel(createId(), { name: 'Sample home', slotCount: 24, mainRating: 200, hasMainBreaker: true });
  const breakers = SAMPLE_CIRCUITS.map(({ hardware, room, devices, ...fields }) =>
    createBreaker({
      id: createId(),
      poles: 1,
      ...fields,
      ...hardware,
      devices: devices.map((device) => ({ ...createDevice(createId(), { ...device, room }), on: device.on })),
    }),
  );
  return { ...panel, breakers, serviceLoadInput: SAMPLE_ANSWERS };
}
