import { contractForm } from './contractForm';

export const contracts = {
  title: ['계약서', 'Contract'],
  name: ['공사 계약서', 'Construction contract'],
  version: ['제{{version}}판', 'Version {{version}}'],
  status: {
    draft: ['임시 저장', 'Draft'],
    sent: ['동의 대기', 'Awaiting consent'],
    consented: ['본인 확인 대기', 'Awaiting ID check'],
    id_verified: ['서명 대기', 'Awaiting signature'],
    signed: ['서명 완료', 'Signed'],
    rewrite_requested: ['재작성 요청됨', 'Rewrite requested'],
    superseded: ['지난 계약서', 'Superseded'],
  },
  inReview: ['신분증 검토 대기', 'ID awaits review'],
  none: ['아직 계약서가 없습니다', 'No contract yet'],
  noneHint: [
    '계약서가 도착하면 알려 드립니다.',
    'We will notify you when it arrives.',
  ],
  noneHintStaff: ['눌러서 계약서를 작성하세요.', 'Tap to write one.'],
  showEarlier: ['지난 계약서 보기', 'Show earlier versions'],

  vatIncluded: ['부가세 포함', 'VAT included'],
  vat: {
    title: ['부가세', 'VAT'],
    included: ['금액에 포함', 'Included in amounts'],
    added: ['별도 (10% 추가)', 'Added (10%)'],
  },
  subtotal: ['공급가액', 'Before VAT'],
  tax: ['부가세', 'VAT'],
  total: ['합계', 'Total'],
  free: ['서비스', 'Free'],
  signer: ['서명자', 'Signer'],
  issuedOn: ['발행일', 'Issued'],
  savedOn: ['저장일', 'Saved'],
  period: ['공사 기간', 'Work period'],
  site: ['공사 장소', 'Site'],
  items: ['공사 항목', 'Items'],
  instalments: ['대금 지급 일정', 'Payment schedule'],
  terms: ['계약 조건', 'Terms'],
  firm: ['시공자', 'Contractor'],
  firmFacts: [
    '대표 {{representative}}\n사업자등록번호 {{businessNumber}}\n실내건축공사업 등록번호 {{licenceNumber}}\n{{address}}\n{{phone}} · {{email}}',
    'Representative: {{representative}}\nBusiness number: {{businessNumber}}\nLicence number: {{licenceNumber}}\n{{address}}\n{{phone}} · {{email}}',
  ],
  attachment: ['첨부 문서', 'Attachment'],
  openPdf: ['계약서 원문 보기', 'View the document'],
  pdfWith: ['PDF · {{name}} 포함', 'PDF, with {{name}}'],
  openSealed: ['서명본 보기', 'View the signed copy'],
  sealedHint: [
    '서명과 진행 기록을 담아 봉인한 PDF',
    'A sealed PDF with the signature and its record',
  ],
  downloadSealed: ['서명본 다운로드', 'Download the signed copy'],
  sealing: ['서명본을 만드는 중', 'Preparing the signed copy'],
  signedBy: ['{{name}} · {{moment}} 서명', 'Signed by {{name}}, {{moment}}'],

  notice: {
    draft: [
      '임시 저장한 계약서입니다. 발행하기 전에는 고객에게 보이지 않습니다.',
      'This is a draft. Customers cannot see it until you issue it.',
    ],
    signed: [
      '서명이 끝나 더 이상 바꿀 수 없습니다. 변경은 추가 견적으로 진행합니다.',
      'This contract is signed and can no longer change. Changes go through extra quotes.',
    ],
    superseded: [
      '새 계약서로 바뀌어 이 계약서에는 서명할 수 없습니다.',
      'A newer version replaced this one, so it cannot be signed.',
    ],
    ended: [
      '서명할 고객이 탈퇴하여 무효가 된 계약서입니다.',
      'This contract ended when its signer deleted their account.',
    ],
    movedOn: ['새로 발행된 계약서를 열었습니다', 'Showing the newer version'],
    openSuccessor: ['새 계약서 보기', 'Open the new version'],
    othersTurn: [
      '동의와 서명은 {{name}} 님만 할 수 있습니다.',
      'Only {{name}} can consent and sign.',
    ],
    attempts_used: [
      '신분증이 세 번 확인되지 않아 관리자의 검토를 기다리고 있습니다.',
      'The ID was not confirmed in three attempts, and awaits an admin’s review.',
    ],
    unreadable: [
      '신분증 사진을 세 번 연속 읽지 못했습니다. 관리자가 대면으로 확인할 수 있습니다.',
      'Three ID photos in a row could not be read. An admin can check the card in person.',
    ],
  },

  consent: {
    hint: [
      '항목을 하나씩 확인하고 동의해 주세요.',
      'Read each item and tick it to consent.',
    ],
    all: ['모든 항목에 동의', 'Consent to all items'],
    count: [
      '{{all}}개 중 {{ticked}}개 동의',
      '{{ticked}} of {{all}} consented',
    ],
    missing: [
      '이 항목에 동의해야 서명할 수 있습니다.',
      'Consent to this item before signing.',
    ],
    given: ['동의함', 'Consented'],
  },

  signing: {
    title: ['계약서 서명', 'Sign the contract'],
    start: ['서명하기', 'Sign'],
    stepOf: ['{{all}}단계 중 {{step}}단계', 'Step {{step}} of {{all}}'],
    steps: {
      consent: ['항목 동의', 'Consent to the items'],
      capture: ['신분증 촬영', 'Photograph your ID'],
      verify: ['본인 확인', 'ID check'],
      draw: ['자필 서명', 'Draw your signature'],
      confirm: ['최종 확인', 'Confirm'],
    },
    drawFirst: [
      '서명한 뒤 다음 화면에서 최종 확인합니다.',
      'Sign above, then confirm on the next step.',
    ],
    next: ['다음', 'Next'],
    verified: [
      '본인 확인이 끝났습니다. {{name}} 님의 서명을 남겨 주세요.',
      'Your ID is confirmed. Please sign as {{name}}.',
    ],
    inWords: [
      '일금 {{korean}} 원정\n부가세 포함',
      '{{english}} won\nVAT included',
    ],
    redraw: ['서명 다시 하기', 'Draw it again'],
    agree: [
      '계약 내용을 모두 확인했으며, 종이에 한 서명과 같은 효력을 갖는 전자서명으로 계약하는 데 동의합니다.',
      'I have read the whole contract and agree to sign it electronically, with the same effect as signing on paper.',
    ],
    agreeFirst: [
      '전자서명에 동의하면 계약을 마칠 수 있습니다.',
      'Agree to sign electronically to finish.',
    ],
    confirm: ['{{amount}} 계약에 서명', 'Sign for {{amount}}'],
    doneTitle: ['계약이 체결되었습니다', 'The contract is signed'],
    doneHint: [
      '{{moment}}에 서명했습니다. 서명본은 문서 탭에서 언제든 받을 수 있습니다.',
      'You signed on {{moment}}. The signed copy stays in the Documents tab.',
    ],
    backToContract: ['계약서 보기', 'View the contract'],
    stoppedTitle: ['지금은 서명할 수 없습니다', 'This cannot be signed now'],
  },

  rewrite: {
    ask: ['재작성 요청', 'Request rewrite'],
    askHint: [
      '답변이 올 때까지 서명은 잠시 멈춥니다.',
      'Signing pauses until we answer.',
    ],
    reason: ['고칠 내용', 'What should change'],
    reasonHint: [
      '{{count}}자 이상 적어 주세요.',
      'At least {{count}} characters.',
    ],
    reasonExample: [
      '예: 욕실 타일 금액이 상담 때와 다릅니다.',
      'e.g. The tiling price is not what we discussed.',
    ],
    send: ['요청 보내기', 'Send request'],
    sent: ['재작성을 요청했습니다', 'Rewrite requested'],
    waiting: [
      '담당자가 요청을 확인하고 있습니다. 답변이 오면 알려 드립니다.',
      'We are looking at the request, and will notify you of the answer.',
    ],
    status: {
      open: ['답변 대기', 'Open'],
      accepted: ['수락됨', 'Accepted'],
      declined: ['거절됨', 'Declined'],
    },
    request: ['재작성 요청 내용', 'Rewrite request'],
    answer: ['담당자 답변', 'Our reply'],
    accept: ['수락하고 새로 작성', 'Accept and rewrite'],
    decline: ['거절', 'Decline'],
    declineTitle: ['재작성 요청 거절', 'Decline the rewrite'],
    declineHint: [
      '고객은 지금 계약서로 서명을 이어 갈 수 있습니다.',
      'The customer can then go on signing this version.',
    ],
    reply: ['고객에게 보낼 답변', 'Reply to the customer'],
    sendDecline: ['답변 보내고 거절', 'Decline with this reply'],
    declined: ['요청을 거절했습니다', 'Request declined'],
  },

  changes: {
    title: [
      '제{{version}}판에서 바뀐 내용',
      'Changes since version {{version}}',
    ],
    none: [
      '내용은 이전 계약서와 같습니다.',
      'It says the same as the previous version.',
    ],
    before: ['이전', 'Before'],
    after: ['변경', 'Now'],
    added: ['추가', 'Added'],
    removed: ['삭제', 'Removed'],
    openPrevious: ['이전 계약서 보기', 'Open the previous version'],
  },

  trail: {
    title: ['진행 기록', 'History'],
    issued: ['계약서 발행', 'Issued'],
    consent_changed: ['일부 항목 동의', 'Consented to some items'],
    consented: ['모든 항목 동의', 'Consented to all items'],
    consent_withdrawn: ['항목 동의 철회', 'Withdrew a consent'],
    id_not_confirmed: ['신분증 제출, 재촬영 안내', 'ID sent, retake advised'],
    id_passed: ['신분증 자동 확인', 'ID confirmed automatically'],
    id_passed_on_review: [
      '신분증 사진 검토 확인',
      'ID confirmed from its photo',
    ],
    id_passed_in_person: ['신분증 대면 확인', 'ID confirmed in person'],
    id_retake_asked: ['신분증 재촬영 요청', 'Asked for a new ID photo'],
    id_lapsed: ['본인 확인 기한 만료', 'ID confirmation expired'],
    rewrite_requested: ['재작성 요청', 'Rewrite requested'],
    rewrite_declined: ['재작성 요청 거절', 'Rewrite declined'],
    superseded: ['계약서 대체', 'Superseded'],
    signed: ['전자서명', 'Signed'],
  },

  reissue: ['고쳐서 다시 발행', 'Correct and reissue'],
  draft: {
    edit: ['이어서 작성', 'Continue editing'],
    remove: ['임시 저장 삭제', 'Delete draft'],
    removeTitle: ['임시 저장한 계약서를 삭제할까요?', 'Delete this draft?'],
    removeBody: ['삭제하면 되돌릴 수 없습니다.', 'This cannot be undone.'],
  },

  ...contractForm,
} as const;
