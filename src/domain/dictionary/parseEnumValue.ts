/** Narrows a string from a JSON module, which TypeScript types only as `string`. */
export function parseEnumValue<Value extends string>(
  allowedValues: readonly Value[],
  value: string,
): Value {
  const allowedStrings: readonly string[] = allowedValues;
  const parsedValue = allowedValues[allowedStrings.indexOf(value)];
  if (parsedValue === undefined) {
    throw new Error(`value=${value} is not one of: ${allowedValues.join(', ')}`);
  }
  return parsedValue;
}
