import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

export const RED = '#E5604D';
export const ORANGE = '#F2994A';
export const YELLOW = '#EBC547';
export const GREEN = '#5BB47A';
export const TEAL = '#3FB3B0';
export const BLUE = '#5596E0';
export const PURPLE = '#9A7FDB';

/** Returns the date `dayCount` days from today, as YYYY-MM-DD. */
export function getRelativeDate(dayCount) {
  return formatISO(addDays(Date.now(), dayCount), { representation: 'date' });
}

/** Each of `itemRows` is `[name, quantity, brand?, otherFields?]`. */
export function createDrawer(label, { categoryName, ...fields }, itemRows) {
  const items = itemRows.map(([name, quantity, brand, otherFields]) => ({
    name,
    quantity,
    brand,
    categoryName,
    ...otherFields,
  }));
  return { label, ...fields, items };
}
