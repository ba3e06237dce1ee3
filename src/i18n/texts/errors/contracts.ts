export const errors = {
  contract_already_signed: [
    '이 현장에는 이미 서명한 계약서가 있습니다. 바뀌는 내용은 추가 견적으로 보내 주세요.',
    'This project already has a signed contract. Send changes as an extra quote.',
  ],
  document_changed: [
    '보고 계신 계약서가 최신 문서와 다릅니다. 계약서를 다시 열어 확인해 주세요.',
    'The document you saw is not the current one. Open the contract again.',
  ],
  id_attempts_used: [
    '오늘 신분증을 보낼 수 있는 횟수를 모두 썼습니다. 내일 다시 시도하거나 담당자에게 문의해 주세요.',
    'You have used today’s ID checks. Try again tomorrow, or contact us.',
  ],
  id_awaiting_review: [
    '담당자가 신분증을 직접 확인하고 있습니다. 끝나면 알려 드립니다.',
    'We are checking your ID ourselves, and will notify you when it is done.',
  ],
} as const;

export const fields = {
  signer_not_customer: [
    '이 현장의 고객 중에서 골라 주세요.',
    'Choose one of this project’s customers.',
  ],
  percent_invalid: [
    '0보다 크고 100 이하인 비율을 소수 둘째 자리까지 입력해 주세요.',
    'Enter a share above 0 and up to 100, with at most two decimals.',
  ],
  instalments_not_whole: [
    '회차별 비율을 더하면 100%가 되어야 합니다.',
    'The payments must add up to 100%.',
  ],
  resident_number: [
    '주민등록번호는 기록할 수 없습니다. 번호를 지워 주세요.',
    'A resident registration number may not be recorded. Please remove it.',
  ],
} as const;
