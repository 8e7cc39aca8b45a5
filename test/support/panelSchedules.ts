// Four real panels from public schedules, with generic labels. Each lists its left side, then its right side.

/** Parses lines of `slots | rating | label | protectionType`. Slots read "7", "3/5", "9A" or "29B/31A". */
function parseBreakers(table) {
  return table
    .trim()
    .split('\n')
    .map((line) => {
      const [slots, rating, label, protectionType = 'none'] = line.split('|').map((cell) => cell.trim());
      return {
        slot: parseInt(slots, 10),
        slotPosition: slots.match(/[AB]/)?.[0] ?? null,
        poles: slots.split('/').length,
        rating: Number(rating),
        label,
        protectionType,
      };
    });
}

export const GARAGE_SCHEDULE = {
  name: 'Garage',
  slotCount: 8,
  mainRating: 100,
  hasMainBreaker: false,
  breakers: parseBreakers(`
    1/3     | 40 | Heater
    7       | 20 | Garage outlets | dual
    2/4     | 50 | Welder outlet
    6       | 20 | Air compressor
    8       | 20 | Freezer and AC outlet
  `),
};

export const QUAD_SCHEDULE = {
  name: 'House with a quad',
  slotCount: 32,
  mainRating: 200,
  hasMainBreaker: true,
  breakers: parseBreakers(`
    1/3     | 30 | Dryer
    5/7     | 50 | Garage subpanel
    9A      | 20 | Refrigerator and counter
    9B      | 20 | Attic fan
    11A     | 20 | Washer
    11B     | 20 | Dishwasher
    13      | 20 | Workshop outlets
    15A     | 15 | Gas cooktop
    15B     | 20 | Breakfast room outlets
    17      | 20 | Kitchen counter
    19A     | 20 | Workshop and outdoor outlets
    19B     | 20 | Workshop outlets
    21      | 15 | Lights and outlets | dual
    23      | 15 | Furnace
    25A     | 15 | Emergency lights
    25B     | 15 | Basement lights
    27      | 15 | Garage door opener
    29A     | 15 | Bedroom and bathroom outlets
    29B/31A | 50 | Workshop 240 V outlet
    31B     | 15 | Computer closet
    2/4     | 30 | Oven
    6/8     | 50 | Air conditioning
    10      | 20 | Living room outlets
    12      | 20 | Kitchen counter | dual
    14      | 20 | Office outlets
    16A     | 20 | Dining room
    16B     | 20 | Basement and outdoor outlets
    18      | 20 | Microwave
    20      | 15 | Furnace
    22      | 15 | Hall, bedroom and bathrooms | dual
    24      | 15 | Lights
    26      | 15 | Bathrooms | dual
    28A     | 15 | Workbench and outdoor light
    28B     | 20 | Workshop outlets
    30/32   | 30 | Surge protector and monitor
  `),
};

export const FULL_SCHEDULE = {
  name: 'Full panel',
  slotCount: 40,
  mainRating: 200,
  hasMainBreaker: true,
  breakers: parseBreakers(`
    1       | 20 | Garage outlets
    3/5     | 30 | Dryer
    7/9     | 50 | Range
    11/13   | 30 | Water heater
    15      | 20 | Dining outlets
    17      | 20 | Workshop outlets, attic lights
    19      | 20 | Kitchen outlets
    21      | 20 | Garage lights
    23      | 20 | Bathroom heat and fans
    25      | 20 | Workshop outlets
    27      | 20 | Kitchen island
    29      | 20 |
    31A     | 15 | Garage light and fan
    31B     | 15 | Smoke alarms
    33/35   | 50 | Shed
    37/39   | 50 | Hot tub
    2       | 20 | Bathroom outlets
    4/6     | 15 | Well pump
    8/10    | 30 | Air conditioning
    12A     | 15 | Crawl space
    12B     | 15 | Furnace
    14      | 20 | Water softener
    16      | 20 | Washer
    18      | 20 | Kitchen lights
    20      | 15 | Bedroom and bathroom
    22A     | 20 | Kitchen outlets
    22B     | 20 | Kitchen outlets
    24/26   | 20 | Kitchen and upstairs outlets
    28      | 15 | Upstairs outlets
    30      | 15 | Bedroom
    32A     | 20 | Refrigerator
    32B     | 20 | Laundry
    34      | 15 | Living room
    36      | 15 | Lights and outlets
    38/40   | 50 | EV charger
  `),
};

export const MAIN_LUG_SCHEDULE = {
  name: 'Large house',
  slotCount: 48,
  mainRating: 200,
  hasMainBreaker: false,
  breakers: parseBreakers(`
    1/3     | 35 | HVAC
    5/7     | 30 | Water heater
    9       | 20 | Range
    11      | 20 | Microwave
    13      | 20 | Bathroom outlets
    15      | 20 | Kitchen outlets
    17      | 15 | Family room
    19/21   | 60 | EV charger
    23      | 15 | Disposal
    25      | 15 | Dishwasher
    27      | 15 | Office and TV
    29      | 15 | Basement outlets
    31      | 20 | Basement
    33      | 20 | Utility room
    35      | 20 | Range hood
    37      | 20 | Basement
    39      | 10 | Bathroom outlets
    41      | 15 | Kitchen outlets
    43      | 20 | Sauna
    45      | 20 | Office
    47      | 20 | Bathroom outlets
    2/4     | 40 | Oven
    6/8     | 30 | Laundry
    10      | 20 | Dining room
    12      | 20 | Kitchen
    14      | 15 | Furnace
    16      | 15 | Bedroom and bathroom
    18      | 15 | Bedroom
    20      | 20 | Bedroom outlets
    22      | 15 | Bathroom and closets
    24      | 15 | Smoke alarms
    26      | 15 | Basement outlets
    28      | 15 | Living room
    30      | 15 | Sump pump
    32      | 15 | Kitchen lights
    34      | 15 | Equipment
    36      | 15 | Utility room
    38      | 20 | Refrigerator
    40      | 20 | Freezer
    42      | 20 | Kitchen lights
    44A     | 15 | Bedroom lights
    44B     | 15 | Bedroom outlets
    46A     | 20 | Living room lights
    46B     | 20 | Living room outlets
    48A     | 10 | Dining lights
    48B     | 15 | Dining outlets
  `),
};
