import { getSectionColor } from '../../canvas/cabinet-colors.js';
import { listGridCells } from '../../canvas/grid-regions.js';

const ROWS = [
  { colorName: 'Blue', labels: ['Screws', 'Nuts', 'Washers', 'Nails'] },
  { colorName: 'Yellow', labels: ['Batteries', 'Fuses', 'Cables', 'Bulbs'] },
  {
    colorName: 'Green',
    labels: ['Drill bits', 'Blades', 'Hex keys', 'Sandpaper'],
  },
  { colorName: 'Red', labels: ['Glue', 'Tape', 'Cable ties', 'Hooks'] },
];

const GRID_SIZE = { rowCount: 4, colCount: 4 };

export const SAMPLE_CABINET = {
  ...GRID_SIZE,
  name: 'Sample cabinet',
  cellAspectRatio: 1,
  isSample: true,
  drawers: listGridCells(GRID_SIZE).map(cell => ({
    ...cell,
    label: ROWS[cell.row].labels[cell.col],
    color: getSectionColor(ROWS[cell.row].colorName),
  })),
};
