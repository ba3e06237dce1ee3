export const errors = {
  request_has_project: [
    '이 문의로 만든 현장이 이미 있습니다.',
    'A project was already opened from this request.',
  ],
  answered_meanwhile: [
    '그사이 다른 답변이 나가서 보내지 않았습니다. 위에서 확인해 주세요.',
    'Not sent: another answer went out meanwhile. Read it above first.',
  ],
} as const;

export const fields = {
  money_invalid: [
    '1,500,000 또는 150만처럼 입력해 주세요.',
    'Enter whole won, like 1,500,000.',
  ],
  money_unit_unclear: [
    '만 원 단위인가요? 맞는 금액을 골라 주세요.',
    'Did you mean units of ₩10,000? Choose the amount.',
  ],
  budget_reversed: [
    '최대 예산이 최소 예산보다 적습니다.',
    'The maximum budget is below the minimum.',
  ],
  month_invalid: ['올바른 달이 아닙니다.', 'This is not a valid month.'],
  month_past: [
    '이미 지난 달입니다. 이번 달부터 고를 수 있습니다.',
    'That month has passed. Choose this month or a later one.',
  ],
} as const;
