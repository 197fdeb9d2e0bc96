import { createDrawer, PURPLE, TEAL } from './builders.js';

const ELECTRONICS = { color: TEAL, categoryName: 'Electronics' };
const STATIONERY = { color: PURPLE };

export const DESK_DRAWER = {
  name: 'Desk drawer',
  rowCount: 4,
  colCount: 5,
  cellAspectRatio: 1,
  drawers: {
    A1: createDrawer('Cables', { ...ELECTRONICS, colSpan: 2 }, [
      ['USB-C cable, 1 m', 4, 'Anker'],
      ['Micro USB cable', 3],
      ['HDMI cable, 0.5 m', 1],
    ]),
    A3: createDrawer('Adapters', ELECTRONICS, [['USB-C to USB-A adapter', 3]]),
    A4: createDrawer('SD cards', ELECTRONICS, [
      ['microSD card, 32 GB', 5, 'SanDisk'],
      ['SD card reader', 1],
    ]),
    A5: createDrawer('Cells', ELECTRONICS, [['CR2032 coin cell', 2]]),
    B1: createDrawer('Printer', { color: TEAL, categoryName: 'Tools' }, [
      ['M3 × 10 socket cap', 3],
      ['Brass nozzle, 0.4 mm', 6, 'E3D'],
    ]),
    B2: createDrawer('Sensors', ELECTRONICS, [
      ['BME280 sensor', 2, 'Bosch'],
      ['PIR motion sensor', 3],
    ]),
    B3: createDrawer('Boards', { ...ELECTRONICS, colSpan: 3 }, [
      ['ESP32 DevKit', 3, 'Espressif'],
      ['Pico W', 2, 'Raspberry Pi'],
      ['Half-size breadboard', 4],
    ]),
    C1: createDrawer('Clips', STATIONERY, [
      ['Paper clip', 150],
      ['Binder clip, 19 mm', 18],
    ]),
    C2: createDrawer('Pins', STATIONERY, [['Push pin', 64]]),
    C3: createDrawer('Staples', STATIONERY, [['Staple strip, 24/6', 20]]),
    C4: createDrawer('Magnets', STATIONERY, [['Magnet, 6 × 2 mm', 96]]),
    C5: createDrawer('Keys', STATIONERY, [['Spare shed key', 1]]),
    D1: createDrawer('Pens', { ...STATIONERY, colSpan: 3 }, [
      ['Fine permanent marker', 5, 'Sharpie'],
      ['Mechanical pencil', 2, 'Pentel'],
    ]),
    D4: createDrawer('Label tape', { ...STATIONERY, colSpan: 2 }, [
      ['Label tape, 12 mm', 2, 'Brother'],
    ]),
  },
};
