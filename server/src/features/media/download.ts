import { isStaff } from '@meokjul/domain/accounts';
import { found, Refusal } from '@meokjul/domain/errors';
import type { mediaRoutes } from '@meokjul/domain/media';
import { encodeExtended } from 'content-disposition';
import { eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { prepared } from '../../infrastructure/database/queries';
import type { Call } from '../../infrastructure/http/router';
import { viewerOf, visibleToViewer } from '../projects';
import { asJpegName } from './fileNames';
import type { KindRules } from './kinds';
import { readSize } from './sizes';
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
