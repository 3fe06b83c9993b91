/** A map as two parallel lists, which take far less bytecode than an array per entry. */
export interface PackedMap<Value> {
  /** One key per line. */
  keyLines: string;
  values: Value[];
}

export function packMap<Value>(map: Map<string, Value>): PackedMap<Value> {
  return { keyLines: [...map.keys()].join('\n'), values: [...map.values()] };
}

export function unpackMap<Value>({
  keyLines,
  values,
}: PackedMap<Value>): Map<string, Value> {
  const keys = keyLines.split('\n');
  return new Map(values.map((value, index) => [keys[index] ?? '', value]));
}
