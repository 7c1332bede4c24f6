/** Returns `items` with `item` at `toIndex`. */
export function moveItem<T>(items: T[], item: T, toIndex: number): T[] {
  'worklet';
  const otherItems = items.filter((candidate) => candidate !== item);
  return otherItems.slice(0, toIndex).concat([item], otherItems.slice(toIndex));
}
