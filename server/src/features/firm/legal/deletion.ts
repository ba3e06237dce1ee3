import type { Wording } from './wording';

export const deletion: Wording = {
  ko: firm => ({
    title: '계정 삭제 안내',
    sections: {
      '앱에서 삭제하기': [
        `${firm}에서 운영하는 먹줄 앱의 계정은 언제든지 직접 삭제할 수 있습니다.`,
        '1. 마이페이지에서 "계정 삭제"를 누릅니다.',
        '2. 필요한 계약서와 추가 견적을 다운로드합니다.',
        '3. 비밀번호나 인증번호를 입력하고 삭제를 확인합니다. 바로 삭제되며 되돌릴 수 없습니다.',
      ].join('\n'),
      '앱 없이 요청하기':
        '가입한 이메일이나 휴대전화로 회사에 연락해 주세요. 본인임을 확인한 뒤 삭제해 드립니다.',
      '지워지는 정보':
        '이름, 이메일, 휴대전화 번호, 비밀번호, 견적 문의와 참고 사진, 알림, 신분증 사진, 현장 참여 정보가 지워집니다. 아직 서명하지 않은 계약서는 효력을 잃고, 담당 직원에게 그 사실을 알립니다.',
      '남는 정보':
        '서명한 계약서와 결정한 추가 견적은 그 안의 이름과 서명, 서명 기록과 함께 계약의 증거로 보관합니다. 이미 맺은 계약은 그대로 유효합니다. 채팅에 보낸 글과 사진은 "탈퇴한 사용자"의 이름으로 공사 기록에 남습니다.',
    },
  }),
  en: firm => ({
    title: 'Deleting your account',
    sections: {
      'In the app': [
        `You can delete your account with Meokjul, the app run by ${firm}, at any time.`,
        '1. On My page, choose "Delete account".',
        '2. Download the contracts and extra quotes that you want to keep.',
        '3. Give your password or a code, and confirm. It happens at once and cannot be undone.',
      ].join('\n'),
      'Without the app':
        'Contact the firm from the e-mail address or the mobile number of your account. It will check that you are the owner, and delete the account for you.',
      'What is erased':
        'Your name, e-mail, mobile number, password, quote requests with their photos, notifications, ID photos and your place in every project. A contract that you have not signed is withdrawn, and staff are told.',
      'What is kept':
        'Signed contracts and decided extra quotes are kept as evidence, with the name, signature and signing record in them. Contracts that you signed stay in force. Your chat messages and photos stay with the project, under "Deleted user".',
    },
  }),
};
