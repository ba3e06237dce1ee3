/** Each text is written as a pair, Korean then English, so that neither can be missing. */
export type Pair = readonly [ko: string, en: string];

export interface Texts {
  readonly [key: string]: Pair | Texts;
}

export type InOneLanguage<T> = {
  [Key in keyof T]: T[Key] extends Pair ? string : InOneLanguage<T[Key]>;
};

export const sideOf = (texts: Texts, side: 0 | 1): object =>
  Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [
      key,
      Array.isArray(value) ? value[side] : sideOf(value as Texts, side),
    ]),
  );
