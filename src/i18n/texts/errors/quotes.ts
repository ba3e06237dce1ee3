export const errors = {
  firm_unfilled: [
    '문서에 들어갈 회사 정보가 없습니다. 관리자가 마이페이지에서 회사 정보를 먼저 입력해야 합니다.',
    "Documents need the firm's profile. An admin must fill it in on My page first.",
  ],
} as const;

export const fields = {
  signature_too_short: [
    '서명이 너무 짧습니다. 이름을 알아볼 수 있게 써 주세요.',
    'That is too short for a signature. Please write your name.',
  ],
  unprintable: [
    '문서에 넣을 수 없는 글자가 있습니다: {{detail}}. 지우거나 다른 글자로 바꿔 주세요.',
    'A document cannot show {{detail}}. Remove or replace it.',
  ],
  unprintable_in_firm: [
    '회사 정보에 문서에 넣을 수 없는 글자가 있습니다: {{detail}}. 관리자가 먼저 고쳐야 합니다.',
    "A document cannot show {{detail}}, which is in the firm's profile. An admin must change it first.",
  ],
  unprintable_in_project: [
    '현장 이름이나 주소에 문서에 넣을 수 없는 글자가 있습니다: {{detail}}. 현장 정보를 먼저 고쳐 주세요.',
    "A document cannot show {{detail}}, which is in the project's name or address. Edit the project first.",
  ],
  attachment_encrypted: [
    '암호나 편집 제한이 걸린 PDF는 붙일 수 없습니다. "PDF로 인쇄"로 새로 저장해서 올려 주세요.',
    'This PDF is encrypted or restricted. Save a new copy with "Print to PDF" and attach that.',
  ],
  attachment_signed: [
    '이미 전자서명된 PDF는 붙이면 그 서명이 깨집니다. 서명 전의 파일이나 "PDF로 인쇄"한 사본을 올려 주세요.',
    'This PDF is already signed, and attaching it would break that signature. Attach the unsigned file, or a "Print to PDF" copy.',
  ],
  attachment_unreadable: [
    '이 PDF의 쪽을 읽을 수 없습니다. "PDF로 인쇄"로 새로 저장해서 올려 주세요.',
    'The pages of this PDF cannot be read. Save a new copy with "Print to PDF" and attach that.',
  ],
  qty_invalid: [
    '0보다 큰 수를 소수 둘째 자리까지 입력해 주세요.',
    'Enter a number above 0, with up to two decimals.',
  ],
  total_too_big: [
    '금액이 너무 큽니다. 수량과 단가를 확인해 주세요.',
    'The amount is too large. Check the quantity and the price.',
  ],
} as const;
