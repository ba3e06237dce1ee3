import type { Wording } from './wording';

export const privacy: Wording = {
  ko: firm => ({
    title: '개인정보 처리방침',
    sections: {
      '처리하는 정보와 목적': [
        `${firm}에서는 먹줄을 운영하면서 다음 정보를 처리합니다.`,
        '• 로그인과 안내: 이름, 이메일, 휴대전화 번호, 비밀번호, 언어, 인증번호를 요청한 IP 주소',
        '• 상담과 공사 관리: 현장 주소, 견적 문의 내용, 사진, 대화',
        '• 계약: 서명자의 실명, 신분증 사진과 확인 결과, 서명, 서명한 시각과 IP 주소, 기기 정보',
      ].join('\n'),
      '보유 기간': [
        '• 계정 정보와 견적 문의: 계정을 삭제할 때까지',
        '• 신분증 사진: 서명 후 90일, 서명에 쓰이지 않았다면 올린 뒤 30일',
        '• 서명한 계약서와 결정한 추가 견적, 그 기록: 계약의 증거로서 탈퇴 후에도 보관',
        '• 대화: 공사 기록으로 보관하되, 탈퇴하면 보낸 사람의 이름을 지움',
      ].join('\n'),
      '신분증과 주민등록번호':
        '신분증은 회사의 서버에서 자동으로 확인하며, 원하면 직원을 만나 확인받을 수 있습니다. 주민등록번호 뒷자리는 지운 뒤 암호화하여 보관하고, 번호는 글자로 저장하지 않습니다. 사진은 본인과 관리자만 볼 수 있습니다.',
      '제3자 제공':
        '법이 요구하는 경우가 아니면 개인정보를 다른 곳에 제공하지 않으며, 광고나 추적에 쓰지 않습니다. 이메일과 문자를 보낼 때에는 받는 주소와 내용이 발송 사업자를 거칩니다.',
      '이용자의 권리':
        '마이페이지에서 정보를 확인하고 고치거나 계정을 삭제할 수 있습니다. 열람, 정정, 삭제, 처리 정지는 아래 연락처로도 요청할 수 있습니다. 수집에 동의하지 않을 수 있으나, 그러면 가입할 수 없습니다.',
      '보호 조치와 책임자':
        '통신은 암호화하고, 비밀번호는 되돌릴 수 없는 형태로 저장합니다. 공사 정보는 그 공사의 고객과 회사 직원만 볼 수 있습니다. 개인정보 보호책임자는 회사의 대표자입니다.',
    },
  }),
  en: firm => ({
    title: 'Privacy policy',
    sections: {
      'What is processed, and why': [
        `To run Meokjul, ${firm} processes the following.`,
        '• To sign you in and write to you: name, e-mail, mobile number, password, language, and the IP address that asked for a code',
        '• To advise you and run the work: site address, quote requests, photos and messages',
        "• To make contracts: the signer's legal name, an ID photo and its check, the signature, and the time, IP address and device of signing",
      ].join('\n'),
      'How long it is kept': [
        '• Account details and quote requests: until you delete your account',
        '• ID photos: 90 days after signing, or 30 days after upload if not used to sign',
        '• Signed contracts, decided quotes and their records: kept as evidence after you leave',
        "• Messages: kept with the project's record, without your name once you leave",
      ].join('\n'),
      'ID cards and resident numbers':
        "Your card is checked automatically on the firm's own server, or in person if you prefer. The rear digits of the resident number are blacked out before the photo is stored, encrypted. The number is never stored as text. Only you and an administrator can see the photo.",
      Sharing:
        'Your details are passed to nobody else unless the law requires it, and are never used for advertising or tracking. Mail and text messages, with their address, pass through the carrier that delivers them.',
      'Your rights':
        'My page lets you see and correct your details or delete your account. You can also ask the firm, at the contact below, to show, correct, erase or stop using them. You may refuse consent, but then you cannot sign up.',
      'Protection and responsibility':
        "Connections are encrypted, and passwords are stored in a form that cannot be reversed. A project is visible only to its customers and the firm's staff. The firm's representative is its privacy officer.",
    },
  }),
};
