import { DEVICE_HEADER } from '@meokjul/domain/signature';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import type { Fact, Paper } from './paper';
import { printMoment } from './print';

const MAX_DEVICE_CHARACTERS = 200;

/** When a request came, from which address, and from what the device says that it is. */
export function witnessOf({ clock }: Context, { ip, headers }: FastifyRequest) {
  const device = headers[DEVICE_HEADER] ?? headers['user-agent'];
  return {
    at: clock.now().toISOString(),
    ip,
    device: device ? String(device).slice(0, MAX_DEVICE_CHARACTERS) : null,
  };
}

export interface TrailEntry {
  /** In Korean. */
  action: string;
  who: string;
  at: string;
  ip: string | null;
  device: string | null;
}

export interface Evidence extends Pick<Paper, 'title' | 'reference'> {
  signerName: string;
  signedAt: string;
  facts: Fact[];
  trail: TrailEntry[];
}

const EXPLANATION = [
  '서명자는 본인의 계정으로 로그인한 상태에서 앞의 문서에 자필로 전자서명했습니다.',
  '시각은 서버의 시계에 따른 한국 표준시이고, 기기는 접속한 기기가 스스로 알린 내용입니다.',
  '이 증명서와 앞의 모든 쪽은 시공자의 인증서로 함께 봉인(PAdES)되어 있어, 봉인 뒤에 내용이 바뀌면 PDF 뷰어의 서명 검증에서 드러납니다.',
  '종이에 인쇄한 사본으로는 검증할 수 없으니 이 파일을 그대로 보관해 주세요.',
].join(' ');

/** The pages that a seal adds to a document. */
export const evidencePaper = (
  { title, reference, signerName, signedAt, facts, trail }: Evidence,
  image: Uint8Array,
  originalSha256?: string,
): Paper => ({
  title: '전자서명 증명서',
  reference: `전자서명 증명서 · ${reference}`,
  blocks: [
    { type: 'footnote', text: EXPLANATION },
    { type: 'facts', rows: [['문서', `${title}\n${reference}`], ...facts] },
    ...(originalSha256
      ? [
          {
            type: 'footnote',
            text: `서명한 원본 파일의 SHA-256: ${originalSha256}`,
          } as const,
        ]
      : []),
    { type: 'heading', text: '자필 서명' },
    {
      type: 'signature',
      image,
      name: signerName,
      caption: `서명 일시 ${printMoment(signedAt)}`,
    },
    { type: 'heading', text: '진행 기록' },
    {
      type: 'table',
      small: true,
      columns: [
        { title: '일시', width: 114 },
        { title: '내용' },
        { title: '처리한 사람', width: 84 },
        { title: 'IP 주소와 기기', width: 160 },
      ],
      rows: trail.map(({ at, action, who, ip, device }) => [
        printMoment(at),
        action,
        who,
        [ip, device].filter(Boolean).join('\n'),
      ]),
    },
  ],
});
