import { subtle } from 'node:crypto';
import {
  invalidField,
  Refusal,
  type FieldErrors,
} from '@meokjul/domain/errors';
import type { Context } from '../../infrastructure/context';
import { keyOf, pdfContent } from '../media';
import type { MediaRow } from '../media/tables';
import type { Paper } from './paper';
import type compose from './pdf/compose';
import { unprintableIn } from './pdf/fonts';

const MAX_NAMED_CHARACTERS = 10;

/** These texts are not in the form that issues the document, so their codes say where to look. */
const codeByPlace: FieldErrors = {
  firm: 'unprintable_in_firm',
  project: 'unprintable_in_project',
};

function* textsOf(value: unknown, path: string[]): Generator<[string, string]> {
  if (typeof value === 'string') {
    yield [path.join('.'), value];
  } else if (value && typeof value === 'object') {
    for (const [key, inner] of Object.entries(value)) {
      yield* textsOf(inner, [...path, key]);
    }
  }
}

/** Refuses, by path and by name, the characters that no font has, in texts at any depth. */
export function refuseUnprintable(texts: object) {
  const fields: FieldErrors = {};
  const details: Record<string, string> = {};
  for (const [path, text] of textsOf(texts, [])) {
    const characters = unprintableIn(text).slice(0, MAX_NAMED_CHARACTERS);
    if (characters.length > 0) {
      fields[path] = codeByPlace[path.split('.')[0] ?? ''] ?? 'unprintable';
      details[path] = characters.join(' ');
    }
  }
  if (Object.keys(fields).length > 0) {
    throw new Refusal('validation', fields, details);
  }
}

export const sha256Of = async (bytes: Uint8Array) =>
  Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');

interface Attachment {
  /** The request's field that named it, for a refusal. */
  field: string;
  file: Pick<MediaRow, 'storageKey'>;
}

export async function makePdf(
  { threads, files, clock }: Context,
  paper: Paper,
  attachment?: Attachment,
) {
  const result = await threads.run<typeof compose>(
    new URL('./pdf/compose.ts', import.meta.url),
    {
      paper,
      at: clock.now(),
      attachmentPath: attachment && files.pathOf(keyOf(attachment.file)),
    },
    { preload: attachment ? ['pdfkit', '@libpdf/core'] : ['pdfkit'] },
  );
  if (typeof result === 'string') {
    throw invalidField(attachment?.field ?? '', result);
  }
  return result;
}

/** A name made of users' words, such as a project's, that every file system takes. */
export const safeFileName = (name: string) =>
  name.replace(/[\\/:*?"<>|\s\p{C}]+/gu, ' ').trim();

/** Makes a document's PDF, as content for `withNewFile`, and its hash. It takes a while, so hold no transaction. */
export async function freezeDocument(
  context: Context,
  {
    paper,
    fileName,
    attachment,
  }: { paper: Paper; fileName: string; attachment?: Attachment },
) {
  const bytes = await makePdf(context, paper, attachment);
  return {
    sha256: await sha256Of(bytes),
    content: pdfContent(bytes, safeFileName(fileName)),
  };
}
