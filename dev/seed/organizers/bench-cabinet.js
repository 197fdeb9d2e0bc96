import {
  BLUE,
  createDrawer,
  getRelativeDate,
  GREEN,
  RED,
  YELLOW,
} from './builders.js';

const FASTENERS = { color: BLUE, categoryName: 'Fasteners' };
const ELECTRONICS = { color: YELLOW, categoryName: 'Electronics' };
const CUTTING_TOOLS = { color: GREEN, categoryName: 'Tools', colSpan: 2 };
const ADHESIVES = { color: RED, categoryName: 'Adhesives', colSpan: 2 };
const BATTERIES = { color: RED, categoryName: 'Batteries', colSpan: 2 };
const HAND_TOOLS = { categoryName: 'Tools', colSpan: 4 };

const SOCKET_CAP_FIELDS = {
  minQuantity: 10,
  notes: 'For the printer’s hot end and fan shroud.',
  customFields: {
    Material: 'A2 stainless',
    Drive: '2.5 mm hex',
    'Pitch (mm)': 0.5,
  },
};
const EPOXY_FIELDS = {
  expiresOn: getRelativeDate(12),
  customFields: { Opened: getRelativeDate(-170), 'Cure time (h)': 1 },
};
const LED_FIELDS = {
  customFields: { 'Forward voltage': 2.1, Lens: 'Diffused' },
};

export const BENCH_CABINET = {
  name: 'Bench cabinet',
  rowCount: 7,
  colCount: 4,
  cellAspectRatio: 1.25,
  drawers: {
    A1: createDrawer('M2 screws', FASTENERS, [
      ['M2 × 4 pan head', 85, 'Accu'],
      ['M2 × 8 socket cap', 42, 'Unbrako'],
      ['M2.5 × 6 pan head', 60, 'Accu'],
    ]),
    A2: createDrawer('M3 screws', FASTENERS, [
      ['M3 × 6 pan head', 120, 'Accu'],
      ['M3 × 8 flat head', 64, 'Hillman'],
      ['M3 × 10 socket cap', 4, 'Accu', SOCKET_CAP_FIELDS],
      ['M3 × 16 socket cap', 38, 'Unbrako'],
    ]),
    A3: createDrawer('M4 screws', FASTENERS, [
      ['M4 × 8 button head', 56, 'Accu'],
      ['M4 × 12 socket cap', 33, 'Unbrako'],
      ['M4 × 20 flat head', 24, 'Hillman'],
      ['M4 × 6 set screw', 18],
    ]),
    A4: createDrawer('M5 screws', FASTENERS, [
      ['M5 × 10 button head', 72, 'Unbrako'],
      ['M5 × 16 socket cap', 26, 'Accu'],
      ['M5 × 30 hex bolt', 12, 'Hillman'],
    ]),
    B1: createDrawer('Nuts', FASTENERS, [
      ['M2 hex nut', 90],
      ['M3 hex nut', 210, 'Accu', { minQuantity: 50 }],
      ['M3 nylon lock nut', 48],
      ['M4 hex nut', 75],
      ['M5 T-slot nut', 40, 'Misumi'],
      ['M5 wing nut', 8],
    ]),
    B2: createDrawer('Washers', FASTENERS, [
      ['M3 flat washer', 180],
      ['M3 spring washer', 95],
      ['M4 flat washer', 110],
      ['M5 fender washer', 22],
      ['1/4" nylon washer', 30],
    ]),
    B3: createDrawer('Standoffs', FASTENERS, [
      ['M2.5 × 11 brass standoff', 16],
      ['M3 × 6 nylon standoff', 34],
      ['M3 × 20 brass standoff', 12],
    ]),
    B4: createDrawer('Inserts', FASTENERS, [
      ['M3 heat-set insert', 12, 'Ruthex', { minQuantity: 25 }],
      ['M4 heat-set insert', 44, 'Ruthex'],
    ]),
    C1: createDrawer('Resistors', ELECTRONICS, [
      ['100 Ω resistor', 80, 'Yageo'],
      ['220 Ω resistor', 64, 'Yageo'],
      ['330 Ω resistor', 92, 'Yageo'],
      ['470 Ω resistor', 75, 'Yageo'],
      ['1 kΩ resistor', 140, 'Vishay'],
      ['2.2 kΩ resistor', 48, 'Vishay'],
      ['4.7 kΩ resistor', 57, 'Vishay'],
      ['10 kΩ resistor', 165, 'Vishay', { minQuantity: 50 }],
      ['100 kΩ resistor', 70, 'Vishay'],
      ['10 kΩ trimmer', 9, 'Bourns'],
    ]),
    C2: createDrawer('Capacitors', ELECTRONICS, [
      ['22 pF ceramic capacitor', 40, 'Murata'],
      ['10 nF ceramic capacitor', 55, 'Murata'],
      ['100 nF ceramic capacitor', 130, 'Kemet'],
      ['10 µF electrolytic capacitor', 28, 'Nichicon'],
      ['100 µF electrolytic capacitor', 19, 'Nichicon'],
      ['470 µF electrolytic capacitor', 11, 'Panasonic'],
    ]),
    C3: createDrawer('LEDs', ELECTRONICS, [
      ['Red LED, 5 mm', 46, 'Kingbright', LED_FIELDS],
      ['Green LED, 5 mm', 38, 'Kingbright'],
      ['Blue LED, 3 mm', 25],
      ['White LED, 5 mm', 31, 'Cree'],
      ['WS2812B RGB LED', 60],
    ]),
    C4: createDrawer('Diodes', ELECTRONICS, [
      ['1N4148 signal diode', 88, 'onsemi'],
      ['1N4007 rectifier diode', 35, 'Vishay'],
      ['1N5819 Schottky diode', 20],
      ['5.1 V Zener diode', 14],
    ]),
    D1: createDrawer('Headers', ELECTRONICS, [
      ['Male header, 40 pin', 14],
      ['Female header, 40 pin', 9],
      ['JST-XH connector, 2 pin', 26, 'JST'],
      ['Screw terminal, 2 pin', 17, 'Phoenix Contact'],
    ]),
    D2: createDrawer('Switches', ELECTRONICS, [
      ['Tactile switch, 6 mm', 52, 'Omron'],
      ['Slide switch, SPDT', 13],
      ['Limit switch with lever', 6, 'Omron'],
    ]),
    D3: createDrawer('Fuses', ELECTRONICS, [
      ['1 A glass fuse', 10, 'Littelfuse'],
      ['2 A glass fuse', 1, 'Littelfuse', { minQuantity: 5 }],
      ['10 A blade fuse', 7, 'Bussmann'],
    ]),
    D4: { color: YELLOW },
    E1: createDrawer('Drill bits', CUTTING_TOOLS, [
      ['2 mm HSS drill bit', 6, 'Bosch'],
      ['2.5 mm HSS drill bit', 4, 'Bosch'],
      ['3.2 mm HSS drill bit', 5, 'Bosch'],
      ['6 mm masonry bit', 2, 'Makita'],
      ['8 mm brad point bit', 1, 'Fisch'],
      ['Step drill, 4–20 mm', 1],
      ['Countersink, 90°', 2],
    ]),
    E3: createDrawer('Blades', CUTTING_TOOLS, [
      ['No. 11 hobby blade', 34, 'X-Acto'],
      ['Snap-off blade, 18 mm', 15, 'Olfa'],
      ['Jigsaw blade T101B', 5, 'Bosch'],
      ['Cut-off wheel', 12, 'Dremel'],
    ]),
    F1: createDrawer('Glue and tape', ADHESIVES, [
      ['5-minute epoxy', 1, 'Gorilla', EPOXY_FIELDS],
      ['Super glue gel', 3, 'Loctite', { expiresOn: getRelativeDate(210) }],
      ['Threadlocker 243', 1, 'Loctite'],
      ['Polyimide tape, 10 mm', 2],
      ['Electrical tape', 4, '3M'],
    ]),
    F3: createDrawer('Batteries', BATTERIES, [
      ['AA battery', 14, 'Duracell', { minQuantity: 8 }],
      ['AAA battery', 10, 'Eneloop'],
      ['CR2032 coin cell', 6, 'Panasonic', { expiresOn: getRelativeDate(900) }],
      ['9 V battery', 2, 'Energizer'],
      ['18650 cell', 4, 'Samsung'],
    ]),
    G1: createDrawer('Hand tools', HAND_TOOLS, [
      ['Digital calipers', 1, 'Mitutoyo'],
      ['Flush cutters', 2, 'Knipex'],
      ['Hex key set, metric', 1, 'Wera'],
      ['Wire stripper', 1, 'Jokari'],
      ['ESD tweezers', 3],
      ['Deburring tool', 1, 'Noga'],
      ['Needle file set', 1],
    ]),
  },
};
