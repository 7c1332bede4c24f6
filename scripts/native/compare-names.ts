/** Returns one problem for each of `expectedNames` that is not in `actualNames`. */
export function findMissingNames(
  label: string,
  actualNames: string[],
  expectedNames: string[],
): string[] {
  return expectedNames
    .filter((name) => !actualNames.includes(name))
    .map((name) => `Missing ${label}: ${name}`);
}

/** Returns one problem for each name that is in only one of the two lists. */
export function compareNames(
  label: string,
  actualNames: string[],
  expectedNames: string[],
): string[] {
  const unexpectedNames = [...new Set(actualNames)].filter((name) => !expectedNames.includes(name));
  return [
    ...findMissingNames(label, actualNames, expectedNames),
    ...unexpectedNames.map((name) => `Unexpected ${label}: ${name}`),
  ];
}
