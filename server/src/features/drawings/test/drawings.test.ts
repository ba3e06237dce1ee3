import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { test } from 'node:test';
import { drawingRoutes as routes } from '@meokjul/domain/drawings';
import { MAX_DOCUMENT_BYTES, mediaRoutes } from '@meokjul/domain/media';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { parse } from 'content-disposition';
import sharp from 'sharp';
import {
  openSocket,
  photo,
  refused,
  serverForFile,
  waitUntil,
  uploadForm,
} from '../../../../../test/support';
import { downloadFile, requestFile } from '../../../../../test/support/media';
import { picture } from '../../../../../test/support/photos';
import { createThreads } from '../../../infrastructure/threads/threads';
import { pdfContent, withNewFile } from '../../media';
import { planPdf, uploadPlan } from './fixtures';

const server = await serverForFile();
const pdf = await planPdf();
const tryUpload = ({ staff, project }, bytes, kind = 'floor_plan') =>
  staff.request(mediaRoutes.upload, {
    body: uploadForm(bytes, { kind, projectId: project.id }, '도면.pdf'),
  });

async function sizeOf(person, file, size) {
  const { format, width, height } = await sharp(
    await downloadFile(person, file.id, size),
  ).metadata();
  assert.equal(format, 'jpeg');
  return [width, height];
}

test('a drawing reaches the customer byte for byte, under its own name, with a notification', async () => {
  const site = await server.site();
  const socket = await openSocket(server.url, await site.customer.token());
  const file = await uploadPlan(site, pdf, '안방 평면도.pdf'.normalize('NFD'));
  assert.equal((await socket.next('project.changed')).subject, 'drawings');
  const { notification } = await socket.next('notification.new');
  assert.deepEqual(
    [notification.type, notification.targetId],
    ['drawing', file.id],
  );
  assert.deepEqual([file.title, file.revision], ['안방 평면도', 1]);

  const { body, headers } = await requestFile(site.customer, file.id);
  assert(body.equals(pdf));
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(
    parse(headers.get('content-disposition')).parameters.filename,
    '안방 평면도.pdf',
  );
  const { dominant } = await sharp(
    await downloadFile(site.customer, file.id, 'thumb'),
  ).stats();
  assert(
    dominant.r > 240 && dominant.b < 16,
    'the thumbnail is the red first page',
  );
  await refused(
    requestFile(await server.person(), file.id, 'thumb'),
    404,
    'not_found',
  );
});

test('revisions count per project, kind and title, however the title was typed', async () => {
  const [site, other] = await Promise.all([server.site(), server.site()]);
  const revisions = [];
  for (const [where, fileName, fields] of [
    [site, 'a.jpg', { title: '주방 도면' }],
    [
      site,
      'b.jpg',
      { title: '주방 도면'.normalize('NFD'), clientId: 'second' },
    ],
    [site, 'b.jpg', { title: '주방 도면', clientId: 'second' }],
    [site, '주방  도면.JPG', { title: ' ' }],
    [site, '주방 도면.jpg', { kind: 'rendering' }],
    [other, '주방 도면.jpg'],
  ]) {
    revisions.push((await uploadPlan(where, photo, fileName, fields)).revision);
  }
  assert.deepEqual(revisions, [1, 2, 2, 3, 1, 1]);
  assert.equal(
    (await site.customer.call(notificationRoutes.list)).unreadCount,
    4,
  );
});

test('uploads at the same moment get a number each, and are listed once each, newest first', async () => {
  const site = await server.site();
  await Promise.all(
    [1, 2, 3, 4, 5].map(() => uploadPlan(site, photo, '거실.jpg')),
  );
  await site.staff.upload(photo, {
    kind: 'site_photo',
    projectId: site.project.id,
  });
  const list = (before?) =>
    site.customer.call(routes.list, {
      params: site.params,
      query: { limit: 3, before },
    });
  const first = await list();
  const second = await list(first.nextCursor);
  assert.deepEqual(
    [...first.items, ...second.items].map(file => file.revision),
    [5, 4, 3, 2, 1],
  );
  assert.equal(second.nextCursor, null);
});

test('whatever opens is kept whole, typed by its bytes, with an upright thumbnail', async () => {
  const site = await server.site();
  for (const [bytes, mime, thumb] of [
    [await planPdf({ rotate: 90 }), 'application/pdf', [360, 480]],
    [await planPdf({ ownerPassword: 'firm' }), 'application/pdf', [480, 360]],
    [await planPdf({ size: [14_400, 10] }), 'application/pdf', [480, 1]],
    [
      Buffer.concat([Buffer.from('plotter\n'), pdf]),
      'application/pdf',
      [480, 360],
    ],
    [
      await picture(60, 40).withMetadata({ orientation: 6 }).toBuffer(),
      'image/jpeg',
      [40, 60],
    ],
    [await picture(4800, 20).png().toBuffer(), 'image/png', [480, 2]],
  ]) {
    const file = await uploadPlan(site, bytes, '도면.dwg');
    assert.deepEqual(
      [file.mime, await sizeOf(site.customer, file, 'thumb')],
      [mime, thumb],
    );
    assert((await downloadFile(site.customer, file.id)).equals(bytes));
  }
  const [widest] = (await site.customer.call(routes.list, site)).items;
  assert.deepEqual(await sizeOf(site.customer, widest, 'large'), [4096, 17]);
});

test('an unusable file is refused with its reason, and leaves nothing behind', async () => {
  const site = await server.site();
  const before = await server.storedFiles();
  const png = await picture(300, 200).png().toBuffer();
  for (const [bytes, code, kind] of [
    [await planPdf({ userPassword: 'secret' }), 'pdf_needs_password'],
    [pdf.subarray(0, 200), 'file_damaged'],
    [png.subarray(0, png.length / 2), 'file_damaged'],
    [Buffer.from('AC1032 a CAD file'), 'pdf_or_image_required'],
    [await picture().webp().toBuffer(), 'pdf_or_image_required'],
    [Buffer.alloc(0), 'file_empty'],
    [photo, 'pdf_required', 'document'],
  ]) {
    await refused(tryUpload(site, bytes, kind), 422, code);
  }
  assert.deepEqual(await server.storedFiles(), before);
  assert.equal(
    (await site.customer.call(notificationRoutes.list)).unreadCount,
    0,
  );
});

test('a PDF that is not drawn in time is refused with that reason', async t => {
  const { threads } = server.context;
  const hasty = createThreads({ timeLimitMs: 1 });
  server.context.threads = hasty;
  t.after(() => {
    server.context.threads = threads;
    return hasty.stop();
  });
  await refused(tryUpload(await server.site(), pdf), 422, 'pdf_too_complex');
});

test('50 MiB goes to disk as it arrives, while other requests are answered; one byte more is 413', async () => {
  const site = await server.site();
  const tooLarge = Buffer.concat([
    photo,
    randomBytes(MAX_DOCUMENT_BYTES + 1 - photo.length),
  ]);
  const largest = tooLarge.subarray(0, -1);
  const form = new Response(
    uploadForm(largest, { kind: 'rendering', projectId: site.project.id }),
  );
  const encoded = Buffer.from(await form.arrayBuffer());
  const half = MAX_DOCUMENT_BYTES / 2;

  async function* pausingHalfWay() {
    yield encoded.subarray(0, half);
    await waitUntil(async () => {
      const partial = (await server.storedFiles()).find(path =>
        path.includes('scratch'),
      );
      return partial && (await stat(partial)).size > 0.9 * half;
    }, 'the first half to be on disk');
    assert.deepEqual((await site.customer.call(routes.list, site)).items, []);
    yield encoded.subarray(half);
  }
  const reply = await fetch(`${server.url}/media`, {
    method: 'POST',
    duplex: 'half',
    body: pausingHalfWay(),
    headers: {
      authorization: `Bearer ${await site.staff.token()}`,
      'content-type': form.headers.get('content-type'),
    },
  });
  assert.equal(reply.status, 201);
  const file = await reply.json();
  assert((await downloadFile(site.customer, file.id)).equals(largest));

  const before = await server.storedFiles();
  await refused(tryUpload(site, tooLarge), 413, 'file_too_large');
  assert.deepEqual(await server.storedFiles(), before);
});

test('a deleted revision is gone with its bytes and its notification, and nothing else can be deleted so', async () => {
  const site = await server.site();
  const kept = await uploadPlan(site, photo, '욕실.jpg');
  const mistake = await uploadPlan(site, photo, '욕실.jpg');
  await site.staff.call(routes.remove, { params: mistake });
  await server.jobsDone();
  assert.deepEqual((await site.customer.call(routes.list, site)).items, [kept]);
  assert.deepEqual(
    (await site.customer.call(notificationRoutes.list)).items.map(
      item => item.targetId,
    ),
    [kept.id],
  );
  await refused(requestFile(site.customer, mistake.id), 404, 'not_found');
  assert(!(await server.storedFiles()).join().includes(mistake.id));

  const document = await uploadPlan(site, pdf, '시방서.pdf', {
    kind: 'document',
  });
  await refused(
    site.staff.request(routes.remove, { params: document }),
    404,
    'not_found',
  );
  await refused(requestFile(site.customer, document.id), 404, 'not_found');
});

test('a PDF that the server made gets its thumbnail when first asked', async () => {
  const { customer, staff, project } = await server.site();
  const file = await withNewFile(
    server.context,
    pdfContent(pdf, '계약서.pdf'),
    (_, list) =>
      list({
        kind: 'document',
        projectId: project.id,
        audience: 'project',
        uploadedBy: staff.id,
      }),
  );
  assert.deepEqual(
    await Promise.all(
      [customer, staff].map(person => sizeOf(person, file, 'thumb')),
    ),
    [
      [480, 360],
      [480, 360],
    ],
  );
});
