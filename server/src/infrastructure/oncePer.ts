/** Builds a value the first time that each owner asks for it, and keeps it as long as the owner lives. */
export function oncePer<Owner extends object, Value>(
  build: (owner: Owner) => Value,
) {
  const built = new WeakMap<Owner, Value>();
  return (owner: Owner) => {
    const value = built.get(owner) ?? build(owner);
    built.set(owner, value);
    return value;
  };
}
