import { resultOfReason, type IdFlag } from '@meokjul/domain/idReasons';
import type { Card } from './card/card';
import type { Judged } from './idVerifier';
import type { Box } from './pixels/geometry';
import { encoderOf, type Raster } from './pixels/raster';
import { clamp, range } from './pixels/statistics';
import type { Finding } from './signals/signal';

const within = ({ width, height }: Raster, box: Box): Box => ({
  left: clamp(Math.floor(box.left), 0, width),
  top: clamp(Math.floor(box.top), 0, height),
  right: clamp(Math.ceil(box.right), 0, width),
  bottom: clamp(Math.ceil(box.bottom), 0, height),
});

/** The pixels are overwritten before encoding, so nothing lies under the black. */
async function maskedCopy({ face, secrets }: Card) {
  const { width, height } = face;
  const data = Uint8Array.from(face.data);
  for (const { left, top, right, bottom } of secrets.map(box =>
    within(face, box),
  )) {
    for (const y of range(top, bottom)) {
      data.fill(0, (y * width + left) * 3, (y * width + right) * 3);
    }
  }
  return {
    jpeg: await encoderOf({ data, width, height })
      .jpeg({ quality: 85 })
      .toBuffer(),
    width,
    height,
  };
}

function flagsOf(face: Raster, { reason, box }: Finding): IdFlag[] {
  if (!box) {
    return [];
  }
  const { left, top, right, bottom } = within(face, box);
  return [
    {
      reason,
      left: left / face.width,
      top: top / face.height,
      width: (right - left) / face.width,
      height: (bottom - top) / face.height,
    },
  ];
}

export async function verdictOn(
  card: Card,
  findings: Finding[],
): Promise<Omit<Judged, 'fingerprint'>> {
  const reasons = [...new Set(findings.map(finding => finding.reason))];
  const results = reasons.map(reason => resultOfReason[reason]);
  const score = results.reduce(
    (left, result) => left * (result === 'fail' ? 0.1 : 0.5),
    card.confidence,
  );
  return {
    result:
      (['fail', 'suspect'] as const).find(result => results.includes(result)) ??
      'pass',
    score: Math.round(score * 100) / 100,
    reasons,
    masked: await maskedCopy(card),
    flags: findings.flatMap(finding => flagsOf(card.face, finding)),
  };
}
