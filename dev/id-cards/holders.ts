import { addDays, daysBetween } from '@meokjul/domain/seoul';
import type { Dice } from './dice';

const syllables = (pairs: string) => pairs.split(' ');
const surnames = syllables(
  '김金 김金 김金 이李 이李 박朴 최崔 정鄭 강姜 조趙 윤尹 장張 임林 한韓 오吳 서徐 신申 권權 황黃 안安 송宋 류柳 홍洪 전全 고高 문文 배裵 백白 허許 곽郭',
);
const given = syllables(
  '민敏 서瑞 준俊 도道 윤允 하河 지智 우宇 현賢 수秀 영英 은恩 진眞 호浩 성成 희喜 경京 철哲 숙淑 미美 정貞 재在 동東 혜惠 연姸 승承 훈勳 태泰 원元 빈彬 예藝 주珠 석錫 광光 순順 옥玉 환煥 규圭 혁赫 채彩',
);
const districts = [
  ['서울특별시 마포구', '서울특별시 마포구청장', '서울'],
  ['부산광역시 해운대구', '부산광역시 해운대구청장', '부산'],
  ['경기도 성남시 분당구', '경기도 성남시장', '경기'],
  ['강원도 평창군', '강원도 평창군수', '강원'],
  ['대전광역시 유성구', '대전광역시 유성구청장', '대전'],
];

const LATEST_ISSUE = '2025-12-31';

export function inventName(dice: Dice) {
  const parts = [dice.pick(surnames), dice.pick(given)];
  if (dice.chance(0.95)) {
    parts.push(dice.pick(given));
  }
  return {
    name: parts.map(part => part[0]).join(''),
    hanja: parts.map(part => part[1]).join(''),
  };
}

const dayBetween = (dice: Dice, from: string, to: string) =>
  addDays(from, dice.whole(0, daysBetween(from, to)));

/** An invented person, at an invented address. */
export function inventHolder(dice: Dice) {
  const born = dayBetween(dice, '1945-01-01', '2005-12-31');
  const adult = addDays(born, 19 * 365);
  const [district, issuer, region] = dice.pick(districts);
  return {
    ...inventName(dice),
    born,
    rearDigits: dice.whole(1, 2) + (born < '2000' ? 0 : 2) + dice.digits(6),
    issued: dayBetween(
      dice,
      adult < '2000' ? '2000-01-01' : adult,
      LATEST_ISSUE,
    ),
    address: [
      `${district} 먹줄로 ${dice.whole(1, 240)}`,
      `${dice.whole(101, 120)}동 ${dice.whole(1, 22)}0${dice.whole(1, 4)}호 (가상아파트)`,
    ],
    issuer,
    region,
  };
}
export type Holder = ReturnType<typeof inventHolder>;

/** The same holder, with one field that cannot be true. */
export function madeImpossible(
  holder: Holder,
  dice: Dice,
  centuryShows: boolean,
): Holder {
  const year = Number(holder.born.slice(0, 4));
  const noSuchDay = dice.pick([
    '02-30',
    '04-31',
    '13-05',
    '00-12',
    '07-32',
    '11-00',
    '19-24',
  ]);
  const changes: Partial<Holder>[] = [
    { born: `${year}-${noSuchDay}` },
    { issued: dayBetween(dice, '2050-01-01', '2069-12-31') },
    { issued: addDays(holder.born, dice.whole(3 * 365, 14 * 365)) },
  ];
  if (centuryShows) {
    changes.push({ rearDigits: `9${holder.rearDigits.slice(1)}` });
  }
  return { ...holder, ...dice.pick(changes) };
}
