import { createDrawer, GREEN, ORANGE, PURPLE } from './builders.js';

const THREADS = { color: PURPLE, categoryName: 'Crafts' };
const CLOSURES = { color: ORANGE, categoryName: 'Crafts' };
const TOOLS = { color: GREEN, categoryName: 'Crafts' };

export const SEWING_BOX = {
  name: 'Sewing box',
  rowCount: 3,
  colCount: 4,
  cellAspectRatio: 1.1,
  drawers: {
    A1: createDrawer('Thread', { ...THREADS, colSpan: 2 }, [
      ['Black thread', 1, 'Gütermann', { minQuantity: 2 }],
      ['White thread', 3, 'Gütermann'],
      ['Navy thread', 2, 'Mettler'],
    ]),
    A3: createDrawer('Floss', THREADS, [['Red embroidery floss', 4, 'DMC']]),
    A4: createDrawer('Bobbins', THREADS, [['Class 15 bobbin', 18, 'Singer']]),
    B1: createDrawer('Buttons', CLOSURES, [
      ['Shirt button, 11 mm', 46],
      ['Wooden button, 20 mm', 12],
    ]),
    B2: createDrawer('Zippers', CLOSURES, [
      ['Invisible zipper, 22 cm', 3, 'YKK'],
      ['Jeans zipper, 15 cm', 2, 'YKK'],
    ]),
    B3: createDrawer('Snaps', CLOSURES, [['Snap fastener', 30, 'Prym']]),
    B4: createDrawer('Elastic', CLOSURES, [['Elastic, 20 mm', 2, 'Prym']]),
    C1: createDrawer('Needles', TOOLS, [
      ['Machine needle 80/12', 10, 'Schmetz'],
      ['Denim needle 100/16', 4, 'Schmetz'],
    ]),
    C2: createDrawer('Pins', TOOLS, [
      ['Glass-head pin', 120, 'Clover'],
      ['Safety pin', 35],
    ]),
    C3: createDrawer('Marking', TOOLS, [['Tailor’s chalk', 3]]),
    C4: createDrawer('Cutting', TOOLS, [['Seam ripper', 2, 'Clover']]),
  },
};
