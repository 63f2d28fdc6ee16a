export type Extent = [min: number, max: number];

export const createScale =
  ([domainMin, domainMax]: Extent, [rangeMin, rangeMax]: Extent) =>
  (value: number): number => {
    const fraction = domainMax === domainMin ? 0.5 : (value - domainMin) / (domainMax - domainMin);
    return rangeMin + fraction * (rangeMax - rangeMin);
  };

export const findNearestIndex = (positions: number[], target: number): number => {
  const distances = positions.map((position) => Math.abs(position - target));
  return distances.lastIndexOf(Math.min(...distances));
};

/** Keeps each item, in order of priority, that is at least `minDistance` from those kept before it. */
export const removeOverlaps = <Item extends { position: number }>(
  items: Item[],
  minDistance: number,
): Item[] => {
  const selectedItems: Item[] = [];
  for (const item of items) {
    const isOverlapping = selectedItems.some(
      ({ position }) => Math.abs(position - item.position) < minDistance,
    );
    if (!isOverlapping) selectedItems.push(item);
  }
  return selectedItems;
};
