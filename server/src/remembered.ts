/** Works a value out once for each object, which must never change, and forgets it with the object. */
export function remembered<Key extends object, Value>(derive: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? derive(key);
    values.set(key, value);
    return value;
  };
}
