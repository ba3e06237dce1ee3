export const common = {
  appName: ['먹줄', 'Meokjul'],
  back: ['뒤로', 'Back'],
  cancel: ['취소', 'Cancel'],
  choose: ['선택', 'Choose'],
  chooseDay: ['날짜 선택', 'Choose a date'],
  close: ['닫기', 'Close'],
  clearSearch: ['검색어 지우기', 'Clear search'],
  all: ['전체', 'All'],
  counted: ['{{title}} ({{count}})', '{{title}} ({{count}})'],
  loading: ['불러오는 중', 'Loading'],
  optional: ['선택', 'optional'],
  retry: ['다시 시도', 'Try again'],
  save: ['저장', 'Save'],
  saved: ['저장했습니다', 'Saved'],
  failedTitle: ['불러오지 못했습니다', 'Could not load this'],
  goneTitle: ['볼 수 없는 내용입니다', 'This is not available'],
  unreachable: [
    '서버에 연결할 수 없습니다. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    'Cannot reach the server. Check your connection and try again.',
  ],
  needsNetwork: [
    '오프라인에서는 할 수 없습니다. 연결된 뒤에 다시 눌러 주세요.',
    'This needs a connection. Try again once you are online.',
  ],
  deletedUser: ['탈퇴한 사용자', 'Deleted user'],
  discard: {
    title: ['작성을 그만둘까요?', 'Leave without saving?'],
    body: [
      '입력한 내용은 저장되지 않습니다.',
      'What you entered will be lost.',
    ],
    confirm: ['그만두기', 'Discard'],
    stay: ['계속 작성', 'Keep editing'],
  },
} as const;

export const tabs = {
  Home: ['홈', 'Home'],
  Projects: ['현장', 'Projects'],
  Notifications: ['알림', 'Notifications'],
  MyPage: ['마이페이지', 'My page'],
  Overview: ['개요', 'Overview'],
  Logs: ['일지', 'Logs'],
  Drawings: ['도면', 'Drawings'],
  Schedule: ['일정', 'Schedule'],
  Documents: ['문서', 'Documents'],
  Chat: ['채팅', 'Chat'],
  Portfolio: ['포트폴리오', 'Portfolio'],
  Inbox: ['업무함', 'Inbox'],
  withCount: ['{{tab}}, 새 항목 {{count}}개', '{{tab}}, {{count}} new'],
} as const;

export const format = {
  months: [
    '1월 2월 3월 4월 5월 6월 7월 8월 9월 10월 11월 12월',
    'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  ],
  weekdays: ['일 월 화 수 목 금 토', 'Sun Mon Tue Wed Thu Fri Sat'],
  day: ['{{year}}년 {{month}} {{date}}일', '{{date}} {{month}} {{year}}'],
  fullDay: [
    '{{year}}년 {{month}} {{date}}일 ({{weekday}})',
    '{{weekday}}, {{date}} {{month}} {{year}}',
  ],
  shortDay: ['{{month}} {{date}}일', '{{date}} {{month}}'],
  today: ['오늘', 'Today'],
  yesterday: ['어제', 'Yesterday'],
  am: ['오전 {{time}}', '{{time}}\u00a0am'],
  pm: ['오후 {{time}}', '{{time}}\u00a0pm'],
  area: ['{{m2}} ({{pyeong}}평)', '{{m2}} ({{pyeong}}\u00a0pyeong)'],
  won: ['{{amount}}원', '₩{{amount}}'],
} as const;

/** Field faults, where the limit that was passed is known. */
export const limits = {
  too_short: [
    '{{limit}}자 이상 입력해 주세요.',
    'Use at least {{limit}} characters.',
  ],
  too_long: [
    '{{limit}}자까지 입력할 수 있습니다.',
    'Use at most {{limit}} characters.',
  ],
  too_small: ['{{limit}} 이상이어야 합니다.', 'Must be at least {{limit}}.'],
  too_big: ['{{limit}} 이하여야 합니다.', 'Must be at most {{limit}}.'],
  too_many: ['{{limit}}개까지 넣을 수 있습니다.', 'Add at most {{limit}}.'],
} as const;
