export const notifications = {
  unread: ['읽지 않은 알림 {{count}}개', '{{count}} unread'],
  allRead: ['새 알림이 없습니다', 'Nothing new'],
  isUnread: ['읽지 않음', 'Unread'],
  markAll: ['모두 읽음', 'Mark all read'],
  emptyTitle: ['아직 알림이 없습니다', 'No notifications yet'],
  emptyHint: [
    '새 일지와 계약, 견적 소식을 여기에 모아 드립니다.',
    'News of logs, contracts and quotes is gathered here.',
  ],
  channel: ['현장 소식과 채팅', 'Project news and chat'],
  alertsOff: [
    '기기 알림이 꺼져 있습니다. 새 소식은 이 목록에서 계속 볼 수 있습니다.',
    'Alerts are turned off on this phone. Everything still appears in this list.',
  ],
  turnOn: ['설정에서 알림 켜기', 'Turn on in Settings'],
  events: {
    log_posted: ['새 작업 일지가 올라왔습니다', 'New work log'],
    log_photos_added: ['일지에 사진이 추가되었습니다', 'Photos added to a log'],
    drawing_added: ['새 도면이 올라왔습니다', 'New drawing'],
    chat_message: ['새 메시지가 있습니다', 'New message'],
    contract_issued: [
      '서명할 계약서가 도착했습니다',
      'A contract is ready to sign',
    ],
    contract_signed: ['계약서 서명이 끝났습니다', 'The contract was signed'],
    contract_signer_left: [
      '서명할 고객이 없어 계약서가 무효가 되었습니다',
      'A contract lost its signer',
    ],
    id_review_needed: [
      '신분증 확인이 검토를 기다립니다',
      'An ID check awaits review',
    ],
    id_review_passed: [
      '본인 확인이 끝났습니다. 이제 서명할 수 있습니다',
      'Your ID is confirmed. You can sign now',
    ],
    id_review_rejected: [
      '신분증을 다시 찍어 주세요',
      'Please photograph your ID again',
    ],
    rewrite_requested: [
      '계약서 재작성 요청이 왔습니다',
      'A rewrite was requested',
    ],
    rewrite_declined: [
      '재작성 요청에 답변이 왔습니다',
      'Your rewrite request was declined',
    ],
    quote_issued: [
      '확인할 추가 견적이 있습니다',
      'An extra quote awaits your decision',
    ],
    quote_approved: [
      '추가 견적이 승인되었습니다',
      'An extra quote was approved',
    ],
    quote_rejected: [
      '추가 견적이 거절되었습니다',
      'An extra quote was rejected',
    ],
    quote_withdrawn: [
      '추가 견적이 철회되었습니다',
      'An extra quote was withdrawn',
    ],
    request_received: ['새 견적 문의가 왔습니다', 'New quote request'],
    request_answered: [
      '견적 문의에 답변이 왔습니다',
      'Your quote request was answered',
    ],
  },
} as const;
