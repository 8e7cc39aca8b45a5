import { parsePanel } from '@/services/panel/panelFile';

// These texts stand for files on users' phones. If one stops opening, add a migration instead of editing it.

const REQUIRED_FIELDS_FILE = `{
  "id": "0b8f6c1e-52d7-4a39-9c44-7e1a5d3f2b60", "name": "Main house", "slotCount": 40, "mainRating": 200,
  "createdAt": "2026-01-01T12:00:00.000Z", "updatedAt": "2026-01-02T08:30:00.000Z",
  "breakers": [{
    "id": "b1", "slot": 3, "poles": 2, "voltage": 240, "rating": 40, "label": "Car", "switchOn": false,
    "devices": [{ "id": "d1", "name": "EV charger", "watts": 7200, "on": true, "presetKey": "evCharger" }]
  }]
}`;

const VERSION_1_FILE = `{
  "schemaVersion": 1, "id": "6d2e9a47-13bc-4f08-8a75-c90b4e6f1d32", "name": "Chalet d’été 🏠", "slotCount": 8,
  "mainRating": 125, "hasMainBreaker": false,
  "createdAt": "2026-01-01T12:00:00.000Z", "updatedAt": "2026-01-02T08:30:00.000Z",
  "breakers": [{
    "id": "b1", "slot": 1, "slotPosition": "A", "poles": 1, "voltage": 120, "rating": 25, "label": "Bath",
    "protectionType": "gfci", "subpanelId": null, "isSpare": false, "isPlanned": true, "switchOn": false,
    "devices": [{
      "id": "d1", "name": "Wall heater", "watts": 1500, "on": false, "presetKey": null, "room": "Bathroom",
      "loadCategory": "roomResistanceHeat", "nameplateVa": 1600
    }]
  }, {
    "id": "b2", "slot": 1, "slotPosition": "B", "poles": 2, "voltage": 240, "rating": 45, "label": "Shed",
    "protectionType": "none", "subpanelId": "f3a1c8d5-7b20-4e96-b1d4-25c7e0a98f13", "isSpare": false,
    "isPlanned": false, "switchOn": true, "devices": []
  }, {
    "id": "b3", "slot": 8, "slotPosition": null, "poles": 1, "voltage": 120, "rating": 10, "label": "",
    "protectionType": "dual", "subpanelId": null, "isSpare": true, "isPlanned": false, "switchOn": true, "devices": []
  }]
}`;

test.each([
  ['only the required fields', REQUIRED_FIELDS_FILE],
  ['the optional fields of version 1', VERSION_1_FILE],
])('a file with %s opens with every value unchanged', (_, text) => {
  expect(parsePanel(text)).toMatchObject(JSON.parse(text));
});

test('the optional fields have defaults', () => {
  expect(parsePanel(REQUIRED_FIELDS_FILE)).toMatchObject({
    schemaVersion: 1,
    hasMainBreaker: true,
    serviceLoadInput: null,
    breakers: [
      {
        slotPosition: null,
        protectionType: 'none',
        subpanelId: null,
        isSpare: false,
        isPlanned: false,
        devices: [{ room: '', loadCategory: null, nameplateVa: null }],
      },
    ],
  });
});
