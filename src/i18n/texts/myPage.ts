export const myPage = {
  profile: ['내 정보 수정', 'Edit profile'],
  title: ['직함', 'Job title'],
  titleExample: ['현장 소장', 'Site manager'],
  titleHint: [
    '현장 개요와 채팅에서 고객에게 보입니다.',
    'Customers see it on the project and in chat.',
  ],
  accountSection: ['계정', 'Account'],
  settingsSection: ['설정', 'Settings'],
  adminSection: ['관리', 'Administration'],
  aboutSection: ['안내', 'About'],
  notAdded: ['등록되지 않음', 'Not added'],
  reminders: ['이메일·문자 알림', 'E-mail and text reminders'],
  remindersHint: [
    '앱에서 확인하지 않은 소식을 알려 드립니다. 밤 9시부터 아침 8시까지는 보내지 않습니다.',
    'For what you have not seen in the app. Never between 9 pm and 8 am, Seoul time.',
  ],
  version: ['먹줄 {{version}}', 'Meokjul {{version}}'],
  email: {
    current: ['현재 이메일', 'Current e-mail'],
    add: ['이메일 등록', 'Add an e-mail'],
    change: ['다른 이메일로 바꾸기', 'Change to another e-mail'],
    hint: [
      '이 주소로 인증번호를 보내 드립니다.',
      'We will send a code to this address.',
    ],
    remove: ['이메일 삭제', 'Remove e-mail'],
    removeBody: [
      '비밀번호도 함께 지워지고, 앞으로는 휴대전화 번호로만 로그인합니다.',
      'Your password goes with it, and you will sign in by phone only.',
    ],
  },
  phone: {
    current: ['현재 번호', 'Current number'],
    add: ['번호 등록', 'Add a number'],
    change: ['다른 번호로 바꾸기', 'Change to another number'],
    hint: [
      '이 번호로 인증번호를 보내 드립니다.',
      'We will text a code to this number.',
    ],
    remove: ['번호 삭제', 'Remove number'],
    removeBody: [
      '앞으로는 이메일과 비밀번호로만 로그인합니다.',
      'You will sign in with your e-mail and password only.',
    ],
  },
  removed: ['삭제했습니다', 'Removed'],
  firstPasswordHint: [
    '이메일로 로그인할 때 씁니다. 8자 이상',
    'For signing in by e-mail. At least 8 characters',
  ],
  codeGoesTo: [
    '본인 확인을 위해 {{address}}에 인증번호를 보냅니다.',
    'To check that it is you, we will send a code to {{address}}.',
  ],
  useCode: ['비밀번호 대신 인증번호로 확인', 'Use a code instead'],
  usePassword: ['비밀번호로 확인', 'Use my password instead'],
  changePassword: ['비밀번호 변경', 'Change password'],
  setPassword: ['비밀번호 만들기', 'Set a password'],
  currentPassword: ['현재 비밀번호', 'Current password'],
  passwordNote: [
    '비밀번호를 바꾸면 다른 기기에서는 모두 로그아웃됩니다.',
    'A new password signs you out on every other device.',
  ],
  passwordChanged: ['비밀번호를 바꿨습니다', 'Password changed'],
} as const;

export const deletion = {
  title: ['계정 삭제', 'Delete account'],
  heading: ['삭제하기 전에 확인해 주세요', 'Before you go'],
  erased: ['바로 지워집니다', 'Erased at once'],
  erasedBody: [
    '이름, 이메일, 휴대전화 번호, 비밀번호, 견적 문의, 알림, 신분증 사진. 참여한 현장도 더 이상 볼 수 없습니다.',
    'Your name, e-mail, mobile number, password, quote requests, notifications and ID photos. You also leave every project.',
  ],
  unsigned: ['서명 전 계약서는 취소됩니다', 'Unsigned contracts are withdrawn'],
  unsignedBody: [
    '담당 직원에게 그 사실을 알립니다.',
    'Our staff will be told.',
  ],
  kept: ['회사에 남습니다', 'Kept by the firm'],
  keptBody: [
    '서명한 계약서와 결정한 추가 견적은 보관되며 그대로 유효합니다. 채팅은 "탈퇴한 사용자"의 이름으로 남습니다.',
    'Signed contracts and decided quotes are kept, and stay in force. Your chat messages stay, under "Deleted user".',
  ],
  keptOfStaff: [
    '작성한 일지와 도면, 문서, 채팅은 "탈퇴한 사용자"의 이름으로 남습니다.',
    'Your logs, drawings, documents and chat messages stay, under "Deleted user".',
  ],
  documents: ['먼저 다운로드해 두세요', 'Download these first'],
  document: {
    contract: ['공사 계약서', 'Contract'],
    quote: ['추가 견적 {{number}}호', 'Extra quote {{number}}'],
  },
  prove: ['본인 확인', 'Verify your identity'],
  understood: [
    '삭제한 계정은 되돌릴 수 없음을 확인했습니다.',
    'I understand that this cannot be undone.',
  ],
  submit: ['계정 영구 삭제', 'Permanently delete my account'],
  done: ['계정을 삭제했습니다', 'Your account has been deleted'],
} as const;
