function addRowStock(stock, { row, location: { drawerId, isUnspecified } }) {
  const { lineNumbers, placements } = stock;
  const placement = placements.find(other => other.drawerId === drawerId);
  if (placement) {
    placement.quantity += row.quantity;
  } else {
    placements.push({ drawerId, quantity: row.quantity });
  }
  // The placements of one JSON item share its number.
  if (lineNumbers.at(-1) !== row.lineNumber) {
    lineNumbers.push(row.lineNumber);
  }
  stock.hasLocation ||= !isUnspecified;
}

/** Adds up the rows of `group` to `{ lineNumbers, placements, hasLocation }`. */
export function sumGroupStock({ row, location, laterRows }) {
  const firstPlacement = {
    drawerId: location.drawerId,
    quantity: row.quantity,
  };
  const placements = [firstPlacement];
  const lineNumbers = [row.lineNumber];
  const stock = {
    lineNumbers,
    placements,
    hasLocation: !location.isUnspecified,
  };
  laterRows?.forEach(laterRow => addRowStock(stock, laterRow));
  return stock;
}
