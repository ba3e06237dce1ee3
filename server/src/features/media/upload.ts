import type { MultipartFile } from '@fastify/multipart';
import { hasAccess } from '@meokjul/domain/accounts';
import { invalidField, Refusal } from '@meokjul/domain/errors';
import {
  MAX_DOCUMENT_BYTES,
  mediaRoutes,
  uploadFields,
  type UploadFields,
} from '@meokjul/domain/media';
import type { FastifyRequest } from 'fastify';
import type { Actor, Context } from '../../infrastructure/context';
import { takeTurn } from '../../infrastructure/database/queries';
import { once } from '../../infrastructure/http/once';
import { validatedPairs } from '../../infrastructure/http/refusals';
import { requireProject } from '../projects';
import { cleanFileName } from './fileNames';
import type { KindRule, KindRules } from './kinds';
import { createSpool, type Spool } from './spool';
import { toMediaFile, withNewFile } from './store';

const multipartOptions = {
  limits: {
    files: 1,
    fields: 10,
    fieldSize: 2000,
    fileSize: MAX_DOCUMENT_BYTES + 1,
  },
  // The socket is read during each disk write, up to this many bytes, which then go in one write.
  fileHwm: 256 * 1024,
};

const throwBadRequest = (): never => {
  throw new Refusal('bad_request');
};

const parseLeadingFields = (part: MultipartFile) =>
  validatedPairs(
    uploadFields,
    Object.entries(part.fields).flatMap(([name, field]) =>
      field && 'value' in field ? [[name, field.value]] : [],
    ),
  );

async function authorizeUpload(
  context: Context,
  actor: Actor,
  rule: KindRule | undefined,
  { projectId }: UploadFields,
) {
  if (!rule || !hasAccess(actor, rule.uploaders)) {
    throw new Refusal('forbidden');
  }
  if (rule.inProject !== Boolean(projectId)) {
    throw invalidField('projectId', projectId ? 'invalid' : 'required');
  }
  if (projectId) {
    await requireProject(context, actor, projectId);
  }
  return rule;
}

/** Streams the part into `spool` and returns its size, refusing as soon as it passes the limit. */
async function receiveFile(
  spool: Spool,
  { file }: MultipartFile,
  { limit }: KindRule,
) {
  let size = 0;
  async function* chunks() {
    try {
      for await (const chunk of file) {
        size += chunk.length;
        if (size > limit.bytes) {
          break;
        }
        yield chunk;
      }
    } catch {
      throwBadRequest();
    }
    if (size === 0 || size > limit.bytes) {
      throw new Refusal(size ? limit.refusal : 'file_empty');
    }
  }
  await spool.write(chunks());
  return size;
}

export async function upload(
  context: Context,
  actor: Actor,
  request: FastifyRequest,
  rules: KindRules,
) {
  let spool: Spool | undefined;
  try {
    const part = await request.file(multipartOptions).catch(throwBadRequest);
    if (!part) {
      throw invalidField('file', 'required');
    }
    const fields = parseLeadingFields(part);
    const rule = await authorizeUpload(
      context,
      actor,
      rules[fields.kind],
      fields,
    );
    spool = createSpool(
      context.files,
      Number(request.headers['content-length'] ?? Infinity),
    );
    const content = await rule.prepare(context, {
      sizeBytes: await receiveFile(spool, part, rule),
      spool,
      fileName: cleanFileName(fields.fileName ?? part.filename),
    });
    const { kind, projectId, title, clientId } = fields;
    return await withNewFile(
      context,
      { ...content, directory: rule.directory },
      (tx, insertRow) =>
        once(
          tx,
          { userId: actor.id, path: mediaRoutes.upload.path, clientId },
          async () => {
            if (rule.publish) {
              await takeTurn(tx.db, `${kind} uploads of ${projectId}`);
            }
            const file = await insertRow({
              kind,
              projectId,
              title,
              uploadedBy: actor.id,
            });
            return toMediaFile((await rule.publish?.(tx, file)) ?? file);
          },
        ),
    );
  } finally {
    // Phones read no reply until they have sent everything, so what is left of a refused body is let through.
    request.raw.unpipe().resume();
    await spool?.dispose();
  }
}
