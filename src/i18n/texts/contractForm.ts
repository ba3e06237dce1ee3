export const contractForm = {
  form: {
    title: ['계약서 작성', 'Write a contract'],
    noCustomer: {
      title: ['서명할 고객이 없습니다', 'Nobody to sign it yet'],
      hint: [
        '먼저 이 현장에 고객을 초대해 주세요.',
        'Invite a customer to this project first.',
      ],
      remedy: ['고객 초대', 'Invite a customer'],
    },
    signed: {
      title: [
        '이미 서명한 계약서가 있습니다',
        'The contract is already signed',
      ],
      hint: [
        '바뀌는 내용은 추가 견적으로 보내 주세요.',
        'Send any change as an extra quote.',
      ],
      remedy: ['추가 견적 작성', 'Write an extra quote'],
    },
    replaces: [
      '발행하면 제{{version}}판을 대신합니다. 고객은 동의와 본인 확인을 처음부터 다시 합니다.',
      'Issuing this replaces version {{version}}. The customer starts consent and the ID check again.',
    ],
    signer: ['서명할 고객', 'Customer who signs'],
    signerName: ['서명자 실명', 'Signer’s legal name'],
    signerNameHint: [
      '신분증에 적힌 이름과 같아야 합니다.',
      'Exactly as on their identity card.',
    ],
    item: ['항목 {{place}}', 'Item {{place}}'],
    itemExample: ['예: 욕실 타일 공사', 'e.g. Bathroom tiling'],
    itemAmount: ['항목 {{place}} 금액', 'Item {{place}} amount'],
    amountExample: ['예: 350만 (0원은 서비스)', '3,500,000, or 0 if free'],
    addItem: ['항목 추가', 'Add an item'],
    removeItem: ['항목 {{place}} 삭제', 'Remove item {{place}}'],
    instalment: ['{{place}}회차', 'Payment {{place}}'],
    percent: ['{{place}}회차 비율(%)', 'Payment {{place}} (%)'],
    addInstalment: ['회차 추가', 'Add a payment'],
    removeInstalment: ['{{place}}회차 삭제', 'Remove payment {{place}}'],
    termsHint: [
      '여기서 고친 내용은 이 계약서에만 적용됩니다.',
      'Edits here apply to this contract only. Contracts are in Korean.',
    ],
    attachmentHint: [
      '견적서나 시방서 PDF가 계약서 뒤에 이어 붙습니다.',
      'A PDF, such as a specification, whose pages follow the contract’s.',
    ],
    preview: ['미리보기', 'Preview'],
    saveDraft: ['임시 저장', 'Save draft'],
    issue: ['발행하고 고객에게 보내기', 'Issue and send'],
    issued: ['계약서를 발행했습니다', 'Contract issued'],
    drafted: ['임시 저장했습니다', 'Draft saved'],
  },

  paste: {
    open: ['엑셀에서 붙여넣기', 'Paste from a spreadsheet'],
    field: ['복사한 행', 'Copied rows'],
    hint: [
      '항목과 금액이 있는 행을 복사해 붙여 넣으세요. 제목과 합계 행은 알아서 뺍니다.',
      'Copy the rows with items and amounts. Titles and totals are left out for you.',
    ],
    nothing: [
      '항목을 찾지 못했습니다. CSV나 PDF의 글자가 아니라, 엑셀에서 항목 칸과 금액 칸을 함께 복사해 주세요.',
      'No items found. Copy the item and amount cells from a spreadsheet, not the text of a CSV or a PDF.',
    ],
    found: ['읽은 항목', 'Items found'],
    leftOut: ['뺀 행', 'Rows left out'],
    row: ['{{row}}행 · {{why}}', 'Row {{row}} · {{why}}'],
    why: {
      header: ['머리글', 'header'],
      not_item: ['공사 항목이 아닌 내용', 'not an item of work'],
      total: ['합계 또는 세금', 'a total or tax'],
      discount: [
        '할인은 항목 금액에서 직접 빼 주세요',
        'take a discount off the items’ own amounts',
      ],
      no_amount: ['금액 없음', 'no amount'],
      no_label: ['항목 이름 없음', 'no item name'],
      unclear: [
        '금액을 읽지 못했으니 직접 입력해 주세요',
        'the amount is unclear, so please type it in',
      ],
    },
    add: ['항목 {{count}}개 넣기', 'Add to the contract ({{count}})'],
  },
} as const;
