import { isStaff } from '@meokjul/domain/accounts';
import { found, Refusal } from '@meokjul/domain/errors';
import type { ImageSize, mediaRoutes } from '@meokjul/domain/media';
import { encodeExtended } from 'content-disposition';
import { eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { prepared } from '../../infrastructure/database/queries';
import type { Call } from '../../infrastructure/http/router';
import { viewerOf, visibleToViewer } from '../projects';
import { asJpegName } from './fileNames';
import { toJpeg } from './images';
import type { KindRules } from './kinds';
import { keyOf } from './store';
import { mediaFiles, type MediaRow } from './tables';

const fileForViewer = prepared(db =>
  db
    .select({
      file: mediaFiles,
      seesProject: visibleToViewer(sql`media_files.project_id`),
    })
    .from(mediaFiles)
    .where(eq(mediaFiles.id, sql.placeholder('id')))
    .prepare('file_for_viewer'),
);

function mayFetch(actor: Actor, file: MediaRow, seesProject: boolean) {
  const inAudience = {
    nobody: false,
    uploader: file.uploadedBy === actor.id && (seesProject || !file.projectId),
    project: seesProject,
    everyone: true,
  };
  return isStaff(actor) || inAudience[file.audience ?? 'uploader'];
}

/** A smaller size that the upload did not make is made when first asked for. */
async function readSize({ files }: Context, file: MediaRow, size: ImageSize) {
  const key = keyOf(file, size);
  return files.read(key).catch(async error => {
    if (error.code !== 'ENOENT' || size === 'full') {
      throw error;
    }
    await files.write(
      key,
      (await toJpeg(files.pathOf(keyOf(file)), size)).data,
    );
    return files.read(key);
  });
}

export async function download(
  context: Context,
  { actor, params, query: { size }, response }: Call<typeof mediaRoutes.fetch>,
  rules: KindRules,
) {
  const [row] = await fileForViewer(context.db).execute({
    id: params.id,
    ...viewerOf(actor),
  });
  const { file, seesProject } = found(row);
  const revealed = await rules[file.kind]?.reveal?.(context, actor, file);
  if (revealed) {
    response.type(file.mime);
    return revealed;
  }
  if (!mayFetch(actor, file, seesProject)) {
    throw new Refusal('not_found');
  }
  const bytes = await readSize(context, file, size);
  const name = size === 'full' ? file.fileName : asJpegName(file.fileName);
  response.headers({
    'content-type': size === 'full' ? file.mime : 'image/jpeg',
    'content-length': bytes.size,
    'content-disposition': `attachment; filename*=${encodeExtended(name)}`,
    'cache-control': 'private, max-age=31536000, immutable',
  });
  return bytes.stream;
}
