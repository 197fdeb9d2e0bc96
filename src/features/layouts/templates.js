import { listGridCells } from '../../canvas/grid-regions.js';

const BASEPLATE_PITCH_MM = 42;
const BASEPLATE_COLOR = '#3FB3B0';
const CADDY_COLOR = '#EBC547';

/** Each element of `drawerCounts` divides one row into that many equal drawers. */
function divideRows(colCount, drawerCounts) {
  return drawerCounts.flatMap((drawerCount, row) => {
    const colSpan = colCount / drawerCount;
    return Array.from({ length: drawerCount }, (_, index) => ({
      row,
      col: index * colSpan,
      rowSpan: 1,
      colSpan,
    }));
  });
}

function createLayout(
  { size: [rowCount, colCount], cellAspectRatio, drawerCounts },
  color,
) {
  const regions = drawerCounts
    ? divideRows(colCount, drawerCounts)
    : listGridCells({ rowCount, colCount });
  const drawers = regions.map(region => ({ ...region, label: '', color }));
  return { rowCount, colCount, cellAspectRatio, drawers };
}

function createCabinet({ shape = 'Cabinet', ...definition }) {
  const layout = createLayout(definition, null);
  const drawerCount = layout.drawers.length;
  return {
    id: `${shape.toLowerCase()}-${drawerCount}`,
    type: 'cabinet',
    title: `${drawerCount} drawers`,
    detail: `${shape} · ${definition.size.join(' × ')}`,
    organizerName: `${drawerCount}-drawer ${shape.toLowerCase()}`,
    layout,
  };
}

function createCaddy({ id, title, ...definition }) {
  return {
    id,
    type: 'caddy',
    title,
    detail: `Caddy · ${definition.size.join(' × ')}`,
    organizerName: title,
    layout: createLayout(definition, CADDY_COLOR),
  };
}

function createBaseplate(size) {
  const title = `Baseplate ${size.join(' × ')}`;
  return {
    id: `baseplate-${size.join('x')}`,
    type: 'baseplate',
    title,
    detail: `${size.map(count => count * BASEPLATE_PITCH_MM).join(' × ')} mm`,
    organizerName: title,
    layout: createLayout({ size, cellAspectRatio: 1 }, BASEPLATE_COLOR),
  };
}

// `size` is [rowCount, colCount]. Organizers store a template's id, so ids never change.
// The first six show every type before the user scrolls.
export const TEMPLATES = [
  createCabinet({ size: [8, 8], cellAspectRatio: 1.38 }),
  createCabinet({
    size: [7, 8],
    cellAspectRatio: 1.21,
    drawerCounts: [8, 8, 8, 8, 4, 4, 4],
  }),
  createCaddy({
    id: 'tackle-tray',
    title: 'Tackle tray',
    size: [3, 6],
    cellAspectRatio: 0.8,
  }),
  createCaddy({
    id: 'large-tray',
    title: 'Large tray',
    size: [4, 6],
    cellAspectRatio: 1.03,
  }),
  createBaseplate([3, 3]),
  createBaseplate([4, 4]),
  createCabinet({ size: [6, 4], cellAspectRatio: 2.09 }),
  createCabinet({ size: [4, 4], cellAspectRatio: 1.38 }),
  createCabinet({ size: [12, 5], cellAspectRatio: 1.33 }),
  createCabinet({ size: [12, 4], cellAspectRatio: 1.66 }),
  createCabinet({ shape: 'Tower', size: [8, 3], cellAspectRatio: 1.48 }),
  createCabinet({ shape: 'Tower', size: [9, 1], cellAspectRatio: 2.8 }),
  createCabinet({ shape: 'Tower', size: [6, 1], cellAspectRatio: 2.6 }),
  createCabinet({
    shape: 'Chest',
    size: [3, 6],
    cellAspectRatio: 0.66,
    drawerCounts: [3, 2, 1],
  }),
  createCaddy({
    id: 'parts-case',
    title: 'Parts case',
    size: [4, 6],
    cellAspectRatio: 0.9,
    drawerCounts: [6, 6, 3, 3],
  }),
  createCaddy({
    id: 'pill-box-7',
    title: '7-day pill box',
    size: [1, 7],
    cellAspectRatio: 0.7,
  }),
  createCaddy({
    id: 'pill-box-14',
    title: 'AM/PM pill box',
    size: [2, 7],
    cellAspectRatio: 0.7,
  }),
  createCaddy({
    id: 'pill-box-28',
    title: '28-dose pill box',
    size: [4, 7],
    cellAspectRatio: 0.95,
  }),
  createBaseplate([5, 5]),
  createBaseplate([6, 6]),
  createBaseplate([8, 5]),
  createBaseplate([12, 7]),
];

export const BLANK_TEMPLATE = {
  id: null,
  organizerName: 'My organizer',
  layout: createLayout({ size: [3, 3], cellAspectRatio: 1.25 }, null),
};

export function getTemplate(templateId) {
  return TEMPLATES.find(({ id }) => id === templateId) ?? BLANK_TEMPLATE;
}
