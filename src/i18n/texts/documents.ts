export const documents = {
  total: ['총 공사비', 'Project total'],
  changesTotal: ['승인된 추가 공사비', 'Approved changes'],
  signedContract: ['계약 금액', 'Signed contract'],
  approved_one: [
    '승인된 추가 견적 {{count}}건',
    '{{count}} approved extra quote',
  ],
  approved_other: [
    '승인된 추가 견적 {{count}}건',
    '{{count}} approved extra quotes',
  ],
  notSigned: ['앱에서 서명한 계약 없음', 'None in the app'],
  contracts: ['계약서', 'Contract'],
  quotes: ['추가 견적', 'Extra quotes'],
  noQuotes: ['추가 견적이 없습니다', 'No extra quotes'],
  noQuotesHint: [
    '공사 중에 바뀌는 일이 생기면 여기서 확인하고 승인합니다.',
    'If the work changes, you review and approve the price here.',
  ],
  staffNoQuotesHint: [
    '+ 버튼으로 발행할 수 있습니다.',
    'Issue one with the + button.',
  ],
  issue: ['문서 발행', 'Issue a document'],
  pending: {
    consent: ['계약 항목에 동의해 주세요', 'Consent to the contract'],
    sign: ['계약서에 서명해 주세요', 'Sign the contract'],
    approve: [
      '추가 견적 {{number}}호를 확인해 주세요',
      'Review extra quote\u00a0{{number}}',
    ],
  },
  pendingBadge: {
    consent: ['계약 동의 필요', 'Contract to review'],
    sign: ['계약 서명 필요', 'Contract to sign'],
    approve: ['추가 견적 확인 필요', 'Quote to review'],
  },
} as const;
