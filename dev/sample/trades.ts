import type { Scene } from './rooms';

type InBoth = [ko: string, en: string];

/** The stages of a full refit: each one's name, how the site then looks, and one log for each working day. */
export const trades: { name: InBoth; scene: Scene; days: InBoth[] }[] = [
  {
    name: ['보양', 'Protection'],
    scene: 'covered',
    days: [
      [
        '엘리베이터와 복도, 현관 보양을 마쳤습니다. 위아래 세대에 공사 안내문을 전해 드렸습니다.',
        'Covered the lift, corridor and entrance. The neighbours above and below have our notice.',
      ],
    ],
  },
  {
    name: ['철거', 'Demolition'],
    scene: 'stripped',
    days: [
      [
        '싱크대와 붙박이장, 문틀을 철거했습니다. 폐기물은 오후에 1차 반출했습니다.',
        'Took out the kitchen, wardrobes and door frames. The first load of waste left this afternoon.',
      ],
      [
        '마루와 욕실 타일을 걷어 냈습니다. 바닥 상태가 좋아 따로 미장은 하지 않아도 됩니다.',
        'Lifted the flooring and bathroom tiles. The slab is sound and needs no new screed.',
      ],
    ],
  },
  {
    name: ['설비·방수', 'Plumbing'],
    scene: 'plumbing',
    days: [
      [
        '욕실 급수 배관을 새로 깔고, 주방 배수 위치를 도면대로 옮겼습니다.',
        'Ran new supply pipes to the bathroom and moved the kitchen drain as drawn.',
      ],
      [
        '욕실과 발코니에 1차 액체 방수를 했습니다. 내일까지 말립니다.',
        'First waterproofing coat in the bathroom and on the balcony. It dries until tomorrow.',
      ],
      [
        '2차 도막 방수 뒤 물을 받아 시험했습니다. 아래층에 누수가 없는 것을 확인했습니다.',
        'Second coat, then a flood test. No leaks downstairs.',
      ],
    ],
  },
  {
    name: ['창호', 'Windows'],
    scene: 'wiring',
    days: [
      [
        '거실과 방 창을 이중창으로 바꾸고 틈을 우레탄 폼으로 메웠습니다.',
        'Fitted double glazing throughout and foamed the gaps.',
      ],
    ],
  },
  {
    name: ['전기', 'Electrics'],
    scene: 'wiring',
    days: [
      [
        '인덕션 전용선을 넣고 콘센트 6곳을 늘렸습니다. 위치는 사진으로 확인해 주세요.',
        'Added a circuit for the hob and six sockets. Please check their places in the photos.',
      ],
      [
        '매입등과 간접 조명 배선을 마치고 분전함을 교체했습니다.',
        'Wired the downlights and cove lighting, and replaced the fuse box.',
      ],
    ],
  },
  {
    name: ['목공', 'Carpentry'],
    scene: 'framing',
    days: [
      [
        '자재를 들이고 먹줄을 놓았습니다. 거실 천장 틀부터 짭니다.',
        'Timber delivered and lines snapped. We start with the living room ceiling.',
      ],
      [
        '천장 틀과 커튼 박스를 짰습니다. 외벽 쪽에는 단열재를 보강했습니다.',
        'Framed the ceiling and curtain box, and added insulation to the outer wall.',
      ],
      [
        '주방 가벽과 문틀을 세웠습니다. TV 걸 자리는 합판으로 보강했습니다.',
        'Put up the kitchen partition and door frames, with plywood behind the TV.',
      ],
      [
        '석고보드 마감과 걸레받이까지 목공을 모두 마쳤습니다.',
        'Plasterboard and skirting are on. Carpentry is finished.',
      ],
    ],
  },
  {
    name: ['타일·욕실', 'Tiling'],
    scene: 'tiling',
    days: [
      [
        '욕실 벽 타일을 붙이기 시작했습니다. 고르신 색이 조명 아래에서 잘 나옵니다.',
        'Started the bathroom walls. Your colour looks good under the lights.',
      ],
      [
        '욕실 바닥 물매를 잡고 타일을 깔았습니다.',
        'Set the fall to the drain and tiled the bathroom floor.',
      ],
      [
        '주방 벽과 현관 타일을 붙이고 줄눈을 넣었습니다.',
        'Tiled and grouted the kitchen wall and the entrance.',
      ],
      [
        '양변기와 세면대, 수전을 달고 물 빠짐을 확인했습니다.',
        'Fitted the toilet, basin and taps, and checked the drains.',
      ],
    ],
  },
  {
    name: ['도장·필름', 'Painting'],
    scene: 'painting',
    days: [
      [
        '발코니 벽을 고르고 탄성 코트를 뿌렸습니다.',
        'Filled and sprayed the balcony walls.',
      ],
      [
        '현관문과 창틀에 필름을 입혔습니다.',
        'Wrapped the front door and window frames in film.',
      ],
    ],
  },
  {
    name: ['도배', 'Wallpaper'],
    scene: 'painting',
    days: [
      [
        '벽면을 고르고 초배지를 발랐습니다.',
        'Smoothed the walls and hung lining paper.',
      ],
      [
        '정배를 마쳤습니다. 마르는 동안 창문은 닫아 둡니다.',
        'Wallpaper is up. The windows stay shut while it dries.',
      ],
    ],
  },
  {
    name: ['바닥', 'Flooring'],
    scene: 'floored',
    days: [
      [
        '오크 강마루를 깔고 보양했습니다.',
        'Laid the oak floor and covered it.',
      ],
    ],
  },
  {
    name: ['가구·주방', 'Kitchen'],
    scene: 'kitchen',
    days: [
      [
        '주방 상하부장과 신발장을 설치했습니다.',
        'Installed the kitchen units and shoe cabinet.',
      ],
      [
        '상판과 후드, 붙박이장을 달았습니다.',
        'Worktop, hood and wardrobes are in.',
      ],
    ],
  },
  {
    name: ['조명·마감', 'Lighting'],
    scene: 'kitchen',
    days: [
      [
        '조명과 스위치를 달고 실리콘으로 마감했습니다.',
        'Fitted lights and switches, and sealed every edge.',
      ],
    ],
  },
  {
    name: ['입주 청소', 'Cleaning'],
    scene: 'floored',
    days: [
      ['보양재를 걷고 입주 청소를 했습니다.', 'Covers off, and a full clean.'],
    ],
  },
  {
    name: ['준공 검수', 'Handover'],
    scene: 'living',
    days: [
      [
        '고객님과 함께 검수를 마쳤습니다. 믿고 맡겨 주셔서 감사합니다.',
        'Walked through it together and handed over the keys. Thank you.',
      ],
    ],
  },
];
