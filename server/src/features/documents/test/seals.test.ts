import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { PDF } from '@libpdf/core';
import { accountRoutes } from '@meokjul/domain/accounts';
import { projectRoutes } from '@meokjul/domain/projects';
import { addDays, seoulDay } from '@meokjul/domain/seoul';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import sharp from 'sharp';
import { sampleFirm } from '../../../../../dev/sample/cast';
import { createClient } from '../../../../../dev/server/client';
import { handwriting } from '../../../../../dev/server/handwriting';
import { serverForFile, waitUntil } from '../../../../../test/support';
import { downloadFile } from '../../../../../test/support/media';
import { runEntry, spawnServer } from '../../../../../test/support/processes';
import { pagesOf, verifySeal } from '../../../../../test/support/seals';
import { startTestServer } from '../../../../../test/support/server';
import { fillFirm, issue } from '../../contracts/test/fixtures';
import {
  decide,
  issueQuote,
  sealedPdf,
} from '../../extra-quotes/test/fixtures';
import { sitePhoto } from '../../work-logs/test/fixtures';
import makeCertificate from '../pdf/makeCertificate';
import { sealCertificates } from '../tables';

const server = await serverForFile();
await fillFirm(server);

const bought = {
  SEAL_P12_FILE: join(server.environment.MEDIA_DIR, 'bought.p12'),
  SEAL_P12_PASSWORD: 'a password',
};
await writeFile(
  bought.SEAL_P12_FILE,
  makeCertificate({
    name: 'Bought',
    password: bought.SEAL_P12_PASSWORD,
    at: new Date(),
  }),
);

test('an approved quote is sealed as it was issued, with its evidence, and mailed', async t => {
  const site = await server.site();
  const today = seoulDay(Date.now());
  const tomorrow = addDays(today, 1);
  server.clock.set(`${today}T23:50+09:00`);
  const quote = await issueQuote(site, {
    addedDays: 2,
    photoIds: [await sitePhoto(site)],
  });
  await site.staff.call(projectRoutes.edit, {
    params: site.params,
    body: { name: '바뀐 이름' },
  });
  await site.customer.call(accountRoutes.editMe, {
    body: { displayName: '홍길동(洪吉童) 😀' },
  });
  server.clock.set(`${tomorrow}T21:30+09:00`);
  const { decidedAt } = await decide(site.customer, quote);
  const pdf = await sealedPdf(site.customer, quote);
  const { certificate, sealedAt } = await verifySeal(pdf);
  assert.match(certificate.subject, /CN=온결 인테리어/);
  assert.deepEqual([decidedAt, sealedAt].map(seoulDay), [tomorrow, tomorrow]);

  const pages = await pagesOf(pdf);
  for (const words of [
    '망원동 아파트',
    '일금 일백육십오만원정 (1,650,000원)',
    '2 방수 보강 2 250,000 500,000',
    '2일 연장',
    sampleFirm.licenceNumber,
  ]) {
    assert.ok(pages.join(' ').includes(words), words);
  }
  const name = String.raw`홍길동\(洪吉童\) \[U\+1F600\]`;
  assert.match(pages.at(-1), new RegExp(`${name} 서명 일시 ${tomorrow} 21:30`));
  assert.match(
    pages.at(-1),
    new RegExp(`${today} 23:50:\\d\\d KST 견적 발행 박소장 127.0.0.1 node`),
  );
  assert.match(
    pages.at(-1),
    new RegExp(
      `${tomorrow} 21:30:\\d\\d KST 자필 서명으로 승인 ${name} 127.0.0.1`,
    ),
  );
  assert.equal(pdf.toString('latin1').match(/\/Subtype\s*\/Image/g).length, 2);

  const { attachments } = await waitUntil(
    () =>
      server.sentMessages.find(
        letter =>
          letter.to === site.customer.email && letter.attachments.length,
      ),
    'the sealed copy',
  );
  assert.equal(attachments[0].filename, '추가 견적서 제1호 (승인본).pdf');
  assert.ok(attachments[0].content.equals(pdf));

  await t.test('one changed byte breaks the seal', async () => {
    for (const place of [20, Math.floor(pdf.length / 3), pdf.length - 3]) {
      const changed = Buffer.from(pdf);
      changed[place] += 1;
      await assert.rejects(verifySeal(changed), /does not match/);
    }
  });

  await t.test('so does an appended page', async () => {
    const opened = await PDF.load(pdf);
    opened.addPage();
    const longer = Buffer.from(await opened.save({ incremental: true }));
    assert.ok(longer.subarray(0, pdf.length).equals(pdf));
    await assert.rejects(verifySeal(longer), /does not cover/);
  });
});

test('a signature shows in its image, whatever pad it claims to be drawn on', async () => {
  const site = await server.site();
  const { signatureFileId: id } = await decide(
    site.customer,
    await issueQuote(site),
    {
      decision: 'approve',
      signature: { ...handwriting, width: 1, height: 1 },
    },
  );
  const image = await downloadFile(site.customer, id);
  const { channels } = await sharp(image).stats();
  assert.ok(channels[0].min < 50);
});

test('jobs that race keep one file and send one mail, under the one certificate, which is stored encrypted', async () => {
  const site = await server.site();
  const quote = await decide(site.customer, await issueQuote(site));
  await Promise.all([1, 2].map(() => server.runJob('seal-extra-quote', quote)));
  await server.jobsDone();
  const { certificate } = await verifySeal(await sealedPdf(site.staff, quote));
  const rowsOf = async query => (await server.context.db.execute(query)).rows;
  assert.equal(
    (
      await rowsOf(
        sql`select from media_files where kind = 'document' and project_id = ${quote.projectId}`,
      )
    ).length,
    1,
  );
  assert.equal(
    server.sentMessages.filter(
      ({ to, attachments }) => to === site.customer.email && attachments.length,
    ).length,
    1,
  );
  const stored = await rowsOf(sql`select encrypted from seal_certificates`);
  assert.equal(stored.length, 1);
  assert.ok(
    !Buffer.from(stored[0].encrypted, 'base64').includes(certificate.raw),
  );
});

for (const [documentType, issueDocument] of Object.entries({
  contract: issue,
  'extra quote': issueQuote,
})) {
  test(`issuing a firm's first ${documentType} creates its certificate`, async t => {
    const newServer = await startTestServer();
    t.after(newServer.stop);
    await fillFirm(newServer);

    await issueDocument(await newServer.site());
    await newServer.jobsDone();

    assert.equal(await newServer.context.db.$count(sealCertificates), 1);
  });
}

test('a server killed while it seals leaves the seal to the next, which may name a bought certificate', async t => {
  const first = await startTestServer();
  const database = new pg.Client(first.environment.DATABASE_URL);
  let running;
  t.after(async () => {
    await Promise.all([database.end(), running?.stop('SIGKILL')]);
    await first.clear();
  });
  await fillFirm(first);
  const site = await first.site();
  const quote = await issueQuote(site);
  const token = await site.customer.token();
  await first.stopKeepingData();

  running = await spawnServer(first.environment);
  const customer = createClient(
    () => running.url,
    async () => token,
  );
  // The lock holds the job in mid-run until the kill.
  await database.connect();
  await database.query('begin; lock table seal_certificates');
  await decide(customer, quote);
  await waitUntil(
    async () =>
      (
        await database.query(
          `select from graphile_worker.jobs where task_identifier = 'seal-extra-quote' and locked_at is not null`,
        )
      ).rowCount,
    'the job to start',
  );
  await running.stop('SIGKILL');
  await database.query('rollback');

  running = await spawnServer({ ...first.environment, ...bought });
  const { certificate } = await verifySeal(await sealedPdf(customer, quote));
  assert.match(certificate.subject, /CN=Bought/);
  await waitUntil(
    () => first.sentMessages.some(({ attachments }) => attachments.length),
    'the sealed copy',
  );
  assert.equal(
    (await database.query(`select from media_files where kind = 'document'`))
      .rowCount,
    1,
  );
});

test('a certificate that does not open stops the server with a line that names its settings', async () => {
  const { code, output } = await runEntry('server/src/main.ts', {
    ...server.environment,
    ...bought,
    SEAL_P12_PASSWORD: 'another',
  }).ended;
  assert.equal(code, 1);
  assert.match(
    output,
    /^SEAL_P12_FILE or SEAL_P12_PASSWORD cannot be used: .*\n$/,
  );
});
