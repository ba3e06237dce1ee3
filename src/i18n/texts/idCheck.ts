export const idCheck = {
  intro: [
    '{{name}} 님의 주민등록증이나 운전면허증 앞면을 찍어 주세요.',
    'Photograph the front of {{name}}’s Korean resident registration card or driver’s licence.',
  ],
  tips: {
    cover: [
      '주민등록번호 앞 6자리와 하이픈(-)은 보이게 두고, 뒷자리는 종이로 가려 주세요.',
      'Cover the last digits of the resident number. Leave the first six and the hyphen showing.',
    ],
    corners: [
      '어두운 바닥에 신분증만 놓고, 네 모서리가 모두 나오게 찍어 주세요.',
      'Lay the card alone on a dark surface, with all four corners in the picture.',
    ],
    light: [
      '빛이 반사되지 않는 밝은 곳에서 찍어 주세요.',
      'Use bright light, with no reflection on the card.',
    ],
  },
  privacy: [
    '사진은 본인 확인에만 쓰며, 번호 뒷자리를 지운 뒤 암호화하여 보관합니다. 본인과 관리자만 볼 수 있고, 서명 {{kept}}일 뒤(서명에 쓰지 않으면 {{unused}}일 뒤)에 삭제합니다.',
    'The photo is used only to confirm who signs. We black out the number’s last digits and store it encrypted, where only you and an admin can see it. It is deleted {{kept}} days after signing, or after {{unused}} days if it is not used.',
  ],
  attemptsLeft: [
    '오늘 남은 횟수 {{count}}회',
    'Attempts left today: {{count}}',
  ],
  picked: ['보낼 신분증 사진', 'The ID photo to send'],
  pickedHint: [
    '글자가 선명하고 뒷자리가 가려졌는지 확인해 주세요.',
    'Check that the print is sharp and the last digits are covered.',
  ],
  send: ['이 사진으로 확인받기', 'Send this photo'],
  retake: ['다시 찍기', 'Retake'],
  uploading: ['사진을 보내고 있습니다', 'Sending your photo'],
  checking: ['신분증을 확인하고 있습니다', 'Checking your ID'],
  checkingHint: [
    '보통 10초쯤 걸립니다.',
    'This usually takes about ten seconds.',
  ],
  notCounted: [
    '이번 시도로 남은 횟수가 줄지 않았습니다.',
    'This did not use an attempt.',
  ],
  tryAgain: [
    '다시 찍어도 안 되면 담당자에게 문의해 주세요.',
    'If a new photo does not work either, contact us.',
  ],
  passEnded: [
    '본인 확인 뒤 {{days}}일이 지났거나 동의 내용이 바뀌어, 신분증을 한 번 더 확인합니다.',
    'We need to see your ID again, because {{days}} days have passed or your consent changed.',
  ],
  inReviewTitle: ['담당자가 확인하고 있습니다', 'We are checking it ourselves'],
  inReviewHint: [
    '하루 세 번의 자동 확인을 모두 써서 더 보낼 수 없습니다. 담당자가 사진을 확인한 뒤 알려 드립니다.',
    'The day’s three automatic checks are used, so no more photos can be sent. We will look at yours and notify you.',
  ],
  usedUpTitle: ['오늘은 더 보낼 수 없습니다', 'No attempts left today'],
  contact: ['담당자에게 문의', 'Contact us'],

  review: {
    title: ['본인 확인 검토', 'ID review'],
    open: [
      '확인 결과 보기, 대면 확인 기록',
      'See the results, or record a check in person',
    ],
    compare: ['계약서의 서명자', 'Signer named in the contract'],
    limits: [
      '자동 확인은 참고 자료입니다. 의심스러우면 실물 신분증을 직접 확인하세요.',
      'The automatic check is only a screening. If in doubt, ask to see the card.',
    ],
    consentFirst: [
      '고객이 모든 항목에 동의한 뒤에 본인 확인을 기록할 수 있습니다.',
      'You can record a check once the customer has consented to every item.',
    ],
    none: [
      '고객이 아직 신분증을 보내지 않았습니다.',
      'The customer has not sent an ID yet.',
    ],
    checks: ['확인 기록', 'Checks'],
    views: ['사진 열람 기록', 'Who viewed the images'],
    result: {
      pending: ['확인 중', 'Checking'],
      pass: ['통과', 'Passed'],
      suspect: ['의심', 'Suspect'],
      fail: ['실패', 'Failed'],
      error: ['읽지 못함', 'Unreadable'],
    },
    method: {
      automatic: ['자동 확인', 'Automatic check'],
      review: ['사진 검토', 'Photo review'],
      in_person: ['대면 확인', 'Check in person'],
    },
    image: ['번호를 가린 신분증 사진', 'The ID image, with its number masked'],
    show: [
      '사진 보기 (열람 기록이 남습니다)',
      'Show the image (this is recorded)',
    ],
    enlarge: ['크게 보기', 'Enlarge'],
    shrink: ['작게 보기', 'Fit to screen'],
    erased: ['사진은 삭제되었습니다.', 'The image has been deleted.'],
    pass: ['승인', 'Approve'],
    passTitle: [
      '사진으로 본인을 확인했나요?',
      'Does the photo confirm the signer?',
    ],
    passHint: [
      '고객이 바로 서명할 수 있게 되고, 서명본에 관리자가 사진을 검토했다고 기록됩니다.',
      'The customer can then sign. The signed copy will say that an admin reviewed the photo.',
    ],
    passConfirm: ['본인 확인 승인', 'Approve the ID'],
    reject: ['재촬영 요청', 'Ask for a retake'],
    rejectTitle: ['신분증을 다시 받을까요?', 'Ask for a new photo?'],
    rejectHint: [
      '오늘 횟수를 다 쓴 고객은 내일 다시 보낼 수 있습니다.',
      'A customer who has used today’s attempts can send one tomorrow.',
    ],
    rejectConfirm: ['재촬영 요청 보내기', 'Send the request'],
    inPerson: ['대면 확인 기록', 'Record a check in person'],
    inPersonTitle: [
      '실물 신분증을 직접 확인했나요?',
      'Did you see the card yourself?',
    ],
    inPersonHint: [
      '고객이 바로 서명할 수 있게 되고, 서명본에 대면으로 확인했다고 기록됩니다.',
      'The customer can then sign. The signed copy will say that the ID was checked in person.',
    ],
    inPersonConfirm: ['대면 확인으로 기록', 'Record it as checked'],
    note: ['메모', 'Note'],
    noteHint: [
      '관리자만 봅니다. 주민등록번호는 적지 마세요.',
      'Only admins see it. Do not write the resident number.',
    ],
    message: ['고객에게 보낼 안내', 'What to tell the customer'],
  },
} as const;
