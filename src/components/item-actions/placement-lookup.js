export function findPlacement(item, drawerId) {
  return item?.placements.find(placement => placement.drawerId === drawerId);
}
