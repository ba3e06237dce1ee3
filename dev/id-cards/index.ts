import { aim, photograph, type Shot } from './camera';
import { drawDesk, type surfaces } from './desks';
import { diceOf } from './dice';
import { drawFace, type Face } from './face';
import {
  inventHolder,
  inventName,
  madeImpossible,
  type Holder,
} from './holders';
import { fontsource, pretendard } from './svg';

/** The checker's thresholds are chosen on `tuning` alone, and its figures come from `heldOut`. */
export const looks = {
  tuning: {
    fonts: [
      ...['Regular', 'Medium', 'Bold'].map(pretendard),
      fontsource('nanum-myeongjo', 400),
      fontsource('nanum-myeongjo', 700),
    ],
    surfaces: ['plain', 'wood', 'cloth', 'page'],
  },
  heldOut: {
    fonts: ['nanum-gothic', 'gowun-batang', 'ibm-plex-sans-kr'].flatMap(
      family => [fontsource(family, 400), fontsource(family, 700)],
    ),
    surfaces: ['granite', 'tiles', 'cuttingMat', 'leather', 'ledger'],
  },
} satisfies Record<
  string,
  { fonts: string[]; surfaces: (keyof typeof surfaces)[] }
>;

export type Fault =
  | 'impossible_field'
  | 'other_name'
  | 'white_patch'
  | 'shifted_digit'
  | 'grey_copy'
  | 'no_portrait'
  | 'no_card';

/** Whatever is left out is decided by the seed. */
export interface CardOrder {
  seed: number;
  look?: keyof typeof looks;
  fault?: Fault;
  holder?: Partial<Holder>;
  face?: Partial<Face>;
  shot?: Partial<Shot>;
}

/** A phone photo of an invented person's card, marked 견본, with the truth about it. */
export function planTestCard({
  seed,
  look = 'tuning',
  fault,
  ...order
}: CardOrder) {
  const dice = diceOf(seed);
  const font = dice.pick(looks[look].fonts);
  const surface = dice.pick(looks[look].surfaces);
  const covered = order.face?.covered ?? dice.pick([0, 0, 6, 7]);
  const holder = { ...inventHolder(dice), ...order.holder };
  let signerName = holder.name;
  while (fault === 'other_name' && signerName === holder.name) {
    signerName = inventName(dice).name;
  }

  const face: Face = {
    kind: dice.pick(['resident', 'licence']),
    holder:
      fault === 'impossible_field'
        ? madeImpossible(holder, dice, covered < 7)
        : holder,
    font,
    covered,
    portrait: fault === 'no_portrait' ? dice.pick(['flat', 'none']) : 'shaded',
    edit: { white_patch: 'patch', shifted_digit: 'shift' }[fault],
    ...order.face,
  };
  const shot: Shot = {
    fill: dice.between(0.4, 0.95),
    quarterTurns: dice.whole(0, 3),
    tiltDegrees: dice.around(15),
    blur: dice.between(0.5, 1.6),
    exposure: dice.between(0.62, 1.05),
    greyCard: fault === 'grey_copy',
    ...order.shot,
  };
  const framing = aim(shot, dice);
  const { svg, secrets } = drawFace(face, dice);

  return {
    signerName,
    face,
    shot,
    surface,
    secrets,
    onCard: framing.onCard,
    draw() {
      const scene = diceOf(-seed);
      return photograph(
        framing,
        {
          desk: drawDesk(surface, framing.view, scene, font),
          card: fault === 'no_card' ? '' : svg,
        },
        scene,
      );
    },
  };
}
export type TestCard = ReturnType<typeof planTestCard>;
