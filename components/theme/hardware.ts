// The materials of the enclosure, which is dark steel in both themes.

const HORIZONTAL = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } } as const;
const DIAGONAL = { start: { x: 0, y: 0.3 }, end: { x: 1, y: 0.7 } } as const;

/** Props for `LinearGradient`. */
export const GRADIENTS = {
  steel: {
    colors: ['#59616B', '#3A414A', '#4A525C', '#30363E', '#3F464F'],
    locations: [0, 0.22, 0.44, 0.7, 1],
    ...HORIZONTAL,
  },
  thumbnail: { colors: ['#59616B', '#30363E'], ...DIAGONAL },
  screw: { colors: ['#D5DAE0', '#69717B'], ...DIAGONAL },
  busBar: { colors: ['#7A4020', '#F0B183', '#C0733F', '#6B3719'], locations: [0, 0.45, 0.65, 1], ...HORIZONTAL },
  busStab: { colors: ['#F0B183', '#A55F31'] },
  mainBreaker: { colors: ['#262A30', '#15181C'] },
  breaker: { colors: ['#2B3037', '#1B1F24'] },
  redBreaker: { colors: ['#40211F', '#2A1615'] },
  plannedBreaker: { colors: ['#14181D', '#0E1114'] },
  handle: { colors: ['#69717C', '#454C55', '#343A42', '#22262C'], locations: [0, 0.14, 0.86, 1] },
} as const;

export const HARDWARE_COLORS = {
  recess: '#08090B',
  handleWell: '#050607',
  breakerEdge: '#454A50',
  handleEdge: '#9BA0A8',
  handleGrip: '#15181C',
  screwSlot: '#2A2F36',
  rivet: '#4A2610',
  blankCover: '#383F47',
  blankCoverText: '#C3CBD4',
  emptySlot: '#1B1F24',
  testButton: '#D5DAE0',
  highlightFill: '#7DB8FF1F',
} as const;

export const HARDWARE_SHADOWS = {
  enclosure: 'inset 0 1px 0 #FFFFFF50, inset 0 0 0 1px #FFFFFF14',
  screw: '0 1px 2px #000000BB',
  mainBreaker: '0 0 0 3px #0A0C0E, 0 1px 0 3px #FFFFFF26',
  recess: 'inset 0 2px 6px #000000, 0 1px 0 #FFFFFF26',
  bevel: 'inset 0 1px 0 #FFFFFF1F, inset 0 -1px 0 #00000088',
  handleBevel: 'inset 0 1px 0 #FFFFFF55',
  handleWell: '0 1px 0 #FFFFFF1C',
  blankCover: 'inset 0 1px 0 #FFFFFF1F, inset 0 0 0 5px #3B424B, inset 0 0 0 6px #272C33',
  redGlow: '0 0 16px 1px #FF453ABB',
  accentGlow: '0 0 18px 3px #7DB8FFAA',
} as const;
