export const firm = {
  title: ['회사 정보', 'About the firm'],
  edit: ['회사 정보 수정', 'Edit the firm’s profile'],
  editHint: [
    '사업자 정보와 기본 계약 조건',
    'Details and default contract terms',
  ],
  fillIn: ['회사 정보 입력', 'Fill in the firm’s profile'],
  emptyTitle: ['아직 회사 정보가 없습니다', 'No details yet'],
  emptyHint: [
    '관리자가 입력하면 연락처와 면허 정보가 여기에 나타납니다.',
    'The firm’s contacts and licence appear here once an admin adds them.',
  ],
  neededHint: [
    '계약서와 추가 견적을 발행하려면 회사 정보가 필요합니다.',
    'Contracts and extra quotes cannot be issued without it.',
  ],
  name: ['상호', 'Business name'],
  representative: ['대표자', 'Representative'],
  businessNumber: ['사업자등록번호', 'Business number'],
  checkNumber: [
    '{{number}} · 검증 숫자가 맞지 않습니다. 등록증과 같은지 확인해 주세요.',
    '{{number}} · Its check digit does not fit. Compare it with the certificate.',
  ],
  licenceNumber: ['실내건축공사업 등록번호', 'Interior construction licence'],
  address: ['주소', 'Address'],
  phone: ['대표 전화', 'Phone'],
  email: ['대표 이메일', 'E-mail'],
  call: ['전화 걸기', 'Call the firm'],
  write: ['이메일 보내기', 'Write to the firm'],
  formNote: [
    '앞으로 발행하는 문서에 들어갑니다. 이미 발행한 계약서는 바뀌지 않습니다.',
    'These go on every new document. Contracts already issued do not change.',
  ],
  terms: ['기본 계약 조건', 'Default contract terms'],
  termsHint: [
    '새 계약서에 미리 채워지며, 계약마다 고칠 수 있습니다.',
    'Each new contract starts with these, and can change them. Write them in Korean.',
  ],
  restoreTerms: ['기본 문안으로 되돌리기', 'Restore the built-in terms'],
  restoreBody: [
    '고쳐 쓴 계약 조건이 먹줄의 기본 문안으로 바뀝니다.',
    'Your own wording will be replaced by Meokjul’s.',
  ],
} as const;
