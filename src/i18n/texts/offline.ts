export const offline = {
  banner: ['오프라인', 'Offline'],
  bannerSince: [
    '오프라인 · {{moment}}에 받은 내용',
    'Offline · Updated: {{moment}}',
  ],
  waitingCount: ['전송 대기 {{count}}건', '{{count}} in the outbox'],
  refusedCount: ['보내지 못한 항목 {{count}}건', '{{count}} not sent'],
  title: ['보낼 항목', 'Outbox'],
  explanation: [
    '이 기기에 보관되어 있어 앱을 닫아도 사라지지 않습니다. 앱이 열려 있을 때 연결되면 차례대로 보냅니다.',
    'These stay on this phone even if you close the app. They are sent in order whenever it is open and online.',
  ],
  emptyTitle: ['모두 보냈습니다', 'Nothing is waiting'],
  emptyHint: [
    '오프라인에서 보낸 내용은 연결될 때까지 여기에서 기다립니다.',
    'What you send while offline waits here until you are back online.',
  ],
  kinds: {
    chat: ['채팅 메시지', 'Chat message'],
    log: ['작업 일지', 'Work log'],
    'log-photos': ['일지에 추가할 사진', 'Photos for a log'],
  },
  states: {
    waiting: ['전송 대기', 'Pending'],
    sending: ['전송 중', 'Sending'],
    refused: ['전송 실패', 'Not sent'],
  },
  photosSent: [
    '사진 {{total}}장 중 {{sent}}장 올림',
    '{{sent}} of {{total}} uploaded',
  ],
  photoWaits: [
    '사진 {{place}}: 연결되면 올립니다',
    'Photo {{place}} uploads once you are online',
  ],
  queued: [
    '저장했습니다. 연결되면 자동으로 올립니다',
    'Saved. It will be posted once you are online',
  ],
  notSaved: [
    '이 기기에 저장하지 못했습니다. 저장 공간을 비우고 다시 시도해 주세요.',
    'Could not save it on this phone. Free some space and try again.',
  ],
  diskFailed: [
    '이 기기에 저장된 내용을 열지 못했습니다. 저장 공간을 비우고 다시 시도해 주세요.',
    'Could not open what is saved on this phone. Free some space and try again.',
  ],
  retry: ['다시 보내기', 'Send again'],
  rework: {
    log: ['수정', 'Edit'],
    'log-photos': ['새 일지에 넣기', 'Use in a new log'],
  },
  discard: ['삭제', 'Discard'],
  discardTitle: ['보내지 않고 삭제할까요?', 'Discard without sending?'],
  discardBody: [
    '이 기기에만 있는 내용이라 되돌릴 수 없습니다.',
    'It is only on this phone, so this cannot be undone.',
  ],
  signOut: {
    button: ['로그아웃', 'Sign out'],
    title: ['로그아웃할까요?', 'Sign out?'],
    body: [
      '이 기기에 임시로 저장된 현장 정보가 지워집니다.',
      'Project data cached on this phone will be erased.',
    ],
    unsent_one: [
      '아직 보내지 않은 항목이 {{count}}건 있습니다. 로그아웃하면 사라집니다.',
      '{{count}} item has not been sent yet. Signing out discards it.',
    ],
    unsent_other: [
      '아직 보내지 않은 항목이 {{count}}건 있습니다. 로그아웃하면 사라집니다.',
      '{{count}} items have not been sent yet. Signing out discards them.',
    ],
    discarding: ['삭제하고 로그아웃', 'Discard and sign out'],
  },
} as const;
