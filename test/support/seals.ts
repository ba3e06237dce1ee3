import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { ContentInfo, SignedData } from 'pkijs';

const SIGNING_CERTIFICATE_V2 = '1.2.840.113549.1.9.16.2.47';

/** Throws unless the file has one PAdES signature that is good and covers all of it. Gives its certificate and time. */
export async function verifySeal(pdf: Buffer) {
  const source = pdf.toString('latin1');
  const ranges = [
    ...source.matchAll(/\/ByteRange\s*\[\s*0\s+(\d+)\s+(\d+)\s+(\d+)\s*\]/g),
  ];
  assert.equal(ranges.length, 1, 'The file must be signed exactly once');
  const [gapStart, gapEnd, rest] = ranges[0].slice(1).map(Number);
  assert.equal(
    gapEnd + rest,
    pdf.length,
    'The seal does not cover the whole file',
  );
  const gap = source.slice(gapStart, gapEnd);
  assert.match(gap, /^<[\da-f]+>$/i);
  assert.ok(source.includes('/ETSI.CAdES.detached'), 'The seal is not PAdES');

  const { content } = ContentInfo.fromBER(Buffer.from(gap.slice(1, -1), 'hex'));
  const signed = new SignedData({ schema: content });
  assert.ok(
    signed.signerInfos[0].signedAttrs.attributes.some(
      ({ type }) => type === SIGNING_CERTIFICATE_V2,
    ),
  );
  const covered = new Uint8Array(
    Buffer.concat([pdf.subarray(0, gapStart), pdf.subarray(gapEnd)]),
  );
  const matches = await signed
    .verify({ signer: 0, data: covered.buffer })
    .catch(() => false);
  assert.ok(matches, 'The seal does not match the file');
  const time = /\/M\s*\(D:(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)Z/.exec(
    source.slice(gapEnd),
  );
  return {
    certificate: new X509Certificate(
      Buffer.from(signed.certificates[0].toSchema().toBER()),
    ),
    sealedAt: `${time.slice(1, 4).join('-')}T${time.slice(4).join(':')}Z`,
  };
}

export async function openPdf(pdf: Uint8Array) {
  const document = await getDocument({
    data: new Uint8Array(pdf),
    verbosity: 0,
  }).promise;
  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_, place) =>
      document.getPage(place + 1),
    ),
  );
  return { document, pages };
}

/** The text of each page, as a reader would copy it, with every gap as one space. */
export async function pagesOf(pdf: Uint8Array) {
  const { pages } = await openPdf(pdf);
  return Promise.all(
    pages.map(async page => {
      const { items } = await page.getTextContent({
        disableNormalization: true,
      });
      return items
        .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
        .join('')
        .replace(/\s+/g, ' ');
    }),
  );
}
