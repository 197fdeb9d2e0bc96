import { createDrawer, getRelativeDate, RED } from './builders.js';

const SUPPLIES = { categoryName: 'First aid' };
const MEDICINES = { ...SUPPLIES, color: RED };

export const FIRST_AID = {
  name: 'First aid',
  rowCount: 3,
  colCount: 2,
  cellAspectRatio: 1.3,
  drawers: {
    A1: createDrawer('Tablets', MEDICINES, [
      ['Ibuprofen 200 mg', 24, 'Advil', { expiresOn: getRelativeDate(320) }],
      ['Antihistamine', 9, 'Zyrtec', { expiresOn: getRelativeDate(26) }],
    ]),
    A2: createDrawer('Creams', MEDICINES, [
      ['Burn gel', 1, 'Burnshield', { expiresOn: getRelativeDate(-9) }],
      ['Antiseptic cream', 1, 'Savlon', { expiresOn: getRelativeDate(400) }],
    ]),
    B1: createDrawer('Bandages', SUPPLIES, [
      ['Fabric bandage', 32, 'Band-Aid', { minQuantity: 10 }],
      ['Wound closure strip', 12, '3M'],
      ['Elastic wrap', 2],
    ]),
    B2: createDrawer('Gauze', SUPPLIES, [
      ['Sterile gauze pad', 14],
      ['Paper tape', 2, '3M'],
    ]),
    C1: createDrawer('Cleaning', SUPPLIES, [
      ['Alcohol wipe', 40],
      ['Saline eye wash', 4],
    ]),
    C2: createDrawer('Instruments', SUPPLIES, [
      ['Splinter tweezers', 1],
      ['Thermometer', 1, 'Braun'],
      ['Nitrile gloves, pair', 6],
    ]),
  },
};
