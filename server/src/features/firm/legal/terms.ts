import type { Wording } from './wording';

export const terms: Wording = {
  ko: firm => ({
    title: '서비스 이용약관',
    sections: {
      '서비스의 내용': `먹줄은 ${firm}에서 고객에게 무료로 제공하는 앱입니다. 공사 일지와 사진, 도면, 일정을 확인하고, 계약서와 추가 견적에 서명하고, 직원과 대화하고, 새 공사의 견적을 문의할 수 있습니다.`,
      계정: '만 14세 이상이면 본인의 이메일이나 휴대전화 번호로 가입할 수 있습니다. 비밀번호와 인증번호는 다른 사람에게 알려 주지 마세요. 계정이 도용된 것 같으면 비밀번호를 바꾸고 회사에 알려 주세요.',
      전자서명:
        '앱에서 서명한 계약서와 추가 견적은 종이에 서명한 것과 같은 뜻을 가집니다. 회사는 서명한 문서와 서명 과정의 기록을 보관하며, 고객은 그 사본을 다운로드할 수 있습니다. 공사의 범위와 대금, 하자 보수는 이 약관이 아닌 각 계약서를 따릅니다.',
      '올린 내용':
        '고객이 올린 글과 사진의 권리는 고객에게 있으며, 회사는 상담과 공사를 위해서만 사용합니다. 다른 사람의 권리를 해치거나 법에 어긋나는 내용을 올리면 이용이 제한될 수 있습니다. 도면과 디자인 시안은 해당 공사를 위해서만 사용해 주세요.',
      '서비스의 중단':
        '점검이나 장애로 서비스가 잠시 멈출 수 있습니다. 앱이 닫혀 있는 동안에는 알림이 울리지 않으므로, 급한 일은 전화로 연락해 주세요.',
      탈퇴: '마이페이지에서 언제든지 계정을 삭제할 수 있습니다. 탈퇴해도 이미 맺은 공사 계약은 그대로 유효합니다.',
      '약관의 변경과 분쟁':
        '약관을 바꿀 때에는 7일 전에, 고객에게 불리한 변경은 30일 전에 알립니다. 이 약관은 대한민국 법을 따르며, 협의로 풀리지 않는 분쟁은 민사소송법이 정한 법원에서 다룹니다.',
    },
  }),
  en: firm => ({
    title: 'Terms of service',
    sections: {
      'The service': `Meokjul is an app that ${firm} offers its customers free of charge. In it you can follow logs, photos, drawings and the schedule, sign contracts and extra quotes, talk with staff, and ask for a quote on new work.`,
      'Your account':
        'Anyone aged 14 or over can sign up with their own e-mail address or mobile number. Keep your password and codes to yourself. If you think that somebody else has used your account, change the password and tell the firm.',
      'Electronic signatures':
        'Signing a contract or an extra quote in the app means the same as signing it on paper. The firm keeps the signed document and a record of the signing, and you can download a copy. Scope, payment and warranty follow each contract, not these terms.',
      'What you post':
        "Your messages and photos remain yours, and the firm uses them only to advise you and to do the work. Posting what is unlawful or harms another's rights may lead to your account being disabled. Please use drawings and renderings only for the project that they were made for.",
      Interruptions:
        'Maintenance or a fault may stop the service for a while. The app raises no alerts while it is closed, so please phone about anything urgent.',
      Leaving:
        'You can delete your account from My page at any time. Construction contracts that you have signed stay in force.',
      'Changes and disputes':
        'Changes to these terms are announced 7 days ahead, or 30 days where they are to your disadvantage. Korean law applies, and a dispute that cannot be settled goes to the court that the Civil Procedure Act names.',
    },
  }),
};
