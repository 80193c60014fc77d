function cloneObject(source: object, clones: Map<object, unknown>): unknown {
  const register = <Clone>(clone: Clone): Clone => {
    clones.set(source, clone);
    return clone;
  };
  if (Array.isArray(source)) {
    const clone = register(new Array<unknown>(source.length));
    source.forEach((item, index) => {
      clone[index] = cloneDeep(item, clones);
    });
    return clone;
  }
  if (source instanceof Map) {
    const clone = register(new Map());
    source.forEach((item, key) =>
      clone.set(cloneDeep(key, clones), cloneDeep(item, clones)),
    );
    return clone;
  }
  if (source instanceof Set) {
    const clone = register(new Set());
    source.forEach(item => clone.add(cloneDeep(item, clones)));
    return clone;
  }
  if (ArrayBuffer.isView(source)) {
    return register((source as Uint8Array).slice());
  }
  const clone = register(Object.create(Object.getPrototypeOf(source)));
  for (const [key, item] of Object.entries(source)) {
    clone[key] = cloneDeep(item, clones);
  }
  return clone;
}

/**
 * Preserves cycles and shared references, in Map keys too. Unlike
 * structuredClone, it also preserves prototypes and exists in Safari 15.0.
 */
export function cloneDeep<Value>(
  value: Value,
  clones = new Map<object, unknown>(),
): Value {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  return (clones.get(value) ?? cloneObject(value, clones)) as Value;
}
