/** Keeps the `values` whose fields were edited, so that saving overwrites no newer stored value. */
export function pickChanged<Values extends object>(
  values: Values,
  wasChanged: (name: keyof Values) => boolean,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const name in values) if (wasChanged(name)) changedValues[name] = values[name];
  return changedValues;
}
