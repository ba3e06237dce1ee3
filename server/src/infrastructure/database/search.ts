import { sql, type SQLWrapper } from 'drizzle-orm';
import { index } from 'drizzle-orm/pg-core';

const toCharacterArray = (text: SQLWrapper | string) =>
  sql`string_to_array(lower(${text}), null)`;

/**
 * An index for `containsWord`, on the characters of `text`. A Hangul syllable is selective enough for that.
 * pg_trgm would need an extension, and cannot serve a word of two syllables.
 */
export const createSearchIndex = (name: string, text: SQLWrapper) =>
  index(name).using('gin', toCharacterArray(text)).with({ fastupdate: false });

/** Substring match that ignores case and the spaces in `text`, since Korean spacing varies: 래미안 퍼스티지, 래미안퍼스티지. */
export const containsWord = (text: SQLWrapper, word: string) => sql`(
  ${toCharacterArray(text)} @> ${toCharacterArray(word)}
  and strpos(lower(replace(${text}, ' ', '')), lower(${word})) > 0)`;
