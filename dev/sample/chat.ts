import { on, once } from 'node:events';
import { SOCKET_PATH } from '@meokjul/domain/socket';
import WebSocket from 'ws';
import type { Story } from '.';
import type { Person } from '../server/people';
import type { Cast } from './cast';
import { drawRoom, type Scene } from './rooms';
import type { SiteName } from './sites';

/** Whoever speaks has read the room. A turn with nothing to say only reads it. */
type Turn = [
  daysAgo: number,
  time: string,
  who: keyof Cast,
  says?: string | { photo: Scene },
];

const conversations: Partial<Record<SiteName, Turn[]>> = {
  running: [
    [
      30,
      '08:40',
      'staff',
      '안녕하세요, 현장을 맡은 박준호입니다. 궁금하신 점은 언제든 여기에 남겨 주세요.',
    ],
    [30, '09:02', 'customer', '네, 잘 부탁드립니다!'],
    [
      30,
      '09:15',
      'admin',
      '믿고 맡겨 주셔서 감사합니다. 저도 이 방을 함께 보고 있겠습니다.',
    ],
    [
      16,
      '13:21',
      'customer',
      '안방 침대 옆에 콘센트를 하나 더 낼 수 있을까요?',
    ],
    [
      16,
      '13:34',
      'staff',
      '네, 아직 벽을 덮기 전이라 가능합니다. 바닥에서 60cm 높이로 잡겠습니다.',
    ],
    [6, '10:12', 'designer', { photo: 'tiling' }],
    [
      6,
      '10:12',
      'designer',
      '타일 시공 중인 모습입니다. 줄눈은 밝은 회색과 흰색 중 어느 쪽이 좋으세요?',
    ],
    [6, '10:13', 'designer', '관리는 회색이 더 편합니다.'],
    [6, '12:05', 'customer', '생각보다 훨씬 예쁘네요.'],
    [6, '12:05', 'customer', '밝은 회색으로 부탁드려요.'],
    [2, '19:48', 'customer', '이번 토요일 오전에 남편과 현장에 들러도 될까요?'],
    [1, '08:10', 'staff', '그럼요. 10시에 오시면 제가 안내해 드리겠습니다.'],
    [1, '08:11', 'staff', '바닥에 보양재가 깔려 있으니 편한 신발로 오세요.'],
  ],
  english: [
    [
      9,
      '09:30',
      'designer',
      'Hello Emma, I am Yujin, your designer. Ask us anything here.',
    ],
    [
      9,
      '09:52',
      'english',
      'Thank you! Will the water be off for long? The neighbours asked.',
    ],
    [
      9,
      '10:04',
      'staff',
      'Only on Tuesday, from ten until noon. We have put a notice in the lift.',
    ],
    [1, '15:20', 'staff', { photo: 'wiring' }],
    [1, '15:20', 'staff', 'The wiring in the living room is in.'],
    [
      1,
      '18:41',
      'english',
      'Looks great. Could the light over the table be on a dimmer?',
    ],
  ],
  toSign: [
    [
      3,
      '14:00',
      'designer',
      '실측에 시간 내 주셔서 감사합니다. 계약서는 문서 탭에서 보실 수 있어요.',
    ],
    [3, '14:26', 'signer', '네, 가족과 함께 읽어 보겠습니다.'],
    [3, '14:30', 'staff'],
    [3, '14:31', 'designer'],
  ],
};

/** Sends frames as a person, and waits until the server has dealt with them. */
async function sendAs(person: Person, serverUrl: string, frames: object[]) {
  const token = await person.token();
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH);
  await once(socket, 'open');
  for (const frame of [{ type: 'auth', token }, ...frames, { type: 'ping' }]) {
    socket.send(JSON.stringify(frame));
  }
  for await (const [data] of on(socket, 'message')) {
    const { type } = JSON.parse(data);
    if (type === 'error') {
      throw new Error(String(data));
    }
    if (type === 'pong') {
      return socket.close();
    }
  }
}

export async function addChat({ server, cast, sites, at }: Story) {
  for (const [site, turns] of Object.entries(conversations)) {
    const { id: projectId, roomId } = sites[site];
    for (const [place, [daysAgo, time, who, says]] of turns.entries()) {
      at(daysAgo, time);
      const frames: object[] = [
        { type: 'message.read', roomId, seq: place + 1 },
      ];
      const message = {
        type: 'message.send',
        roomId,
        clientId: `${site}-${place}`,
      };
      if (typeof says === 'string') {
        frames.unshift({ ...message, text: says });
      } else if (says) {
        const photo = await drawRoom(says.photo, place);
        const { id } = await cast[who].upload(photo, {
          kind: 'chat_image',
          projectId,
        });
        frames.unshift({ ...message, imageId: id });
      }
      await sendAs(cast[who], server.url, frames);
    }
  }
}
