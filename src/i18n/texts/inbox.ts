export const inbox = {
  subtitle: ['처리를 기다리는 일', 'Waiting on the firm'],
  filter: ['업무 종류', 'Task type'],
  kind: {
    request: ['견적 문의', 'Requests'],
    invitation: ['초대 확인', 'Invitations'],
    rewrite: ['재작성 요청', 'Rewrites'],
    id_review: ['신분증 검토', 'ID reviews'],
  },
  task: {
    invitation: ['초대한 고객이 맞는지 확인', 'Confirm the invited customer'],
    rewrite: ['계약서 재작성 요청', 'Contract rewrite requested'],
    id_review: ['관리자의 신분증 검토 필요', 'An admin must review the ID'],
  },
  emptyTitle: ['기다리는 일이 없습니다', 'Nothing is waiting'],
  emptyHint: [
    '견적 문의, 초대 확인, 계약서 재작성 요청, 신분증 검토가 생기면 여기에 모입니다.',
    'Quote requests, invitations to confirm, rewrite requests and ID reviews appear here.',
  ],
} as const;
