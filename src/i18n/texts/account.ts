export const account = {
  tagline: [
    '우리 집 공사, 오늘 어디까지 왔을까요?',
    'See how your site is coming along.',
  ],
  signIn: ['로그인', 'Sign in'],
  byEmail: ['이메일로 로그인', 'With e-mail'],
  byPhone: ['휴대전화로 로그인', 'With phone'],
  email: ['이메일', 'E-mail'],
  phone: ['휴대전화 번호', 'Mobile number'],
  phoneHint: [
    '처음이시면 인증 후 바로 가입됩니다.',
    'New here? The code also signs you up.',
  ],
  password: ['비밀번호', 'Password'],
  newPassword: ['새 비밀번호', 'New password'],
  passwordHint: ['8자 이상', 'At least 8 characters'],
  showPassword: ['입력한 글자 보기', 'Show characters'],
  hidePassword: ['입력한 글자 가리기', 'Hide characters'],
  name: ['이름', 'Name'],
  nameHint: [
    '담당 직원이 알아볼 수 있는 이름을 적어 주세요.',
    'Use the name that our staff know you by.',
  ],
  code: ['인증번호', 'Code'],
  sendCode: ['인증번호 받기', 'Send me a code'],
  codeSent: [
    '{{address}}에 보낸 숫자 6자리를 5분 안에 입력해 주세요.',
    'Enter the six digits sent to {{address}} within 5 minutes.',
  ],
  resend: ['인증번호 다시 받기', 'Send a new code'],
  resent: ['인증번호를 다시 보냈습니다', 'A new code is on its way'],
  changeAddress: ['받을 곳 바꾸기', 'Change address'],
  forgot: ['비밀번호 찾기', 'Forgot password'],
  resetHint: [
    '가입한 이메일이면 인증번호를 보내 드립니다.',
    'If this address has an account, we will send it a code.',
  ],
  reset: ['비밀번호 바꾸고 로그인', 'Set password and sign in'],
  signUp: ['회원가입', 'Sign up'],
  signUpHint: [
    '초대를 받으셨다면 초대받은 이메일을 입력해 주세요.',
    'If you were invited, use the address that the invitation came to.',
  ],
  finishSignUp: ['가입하고 시작하기', 'Create my account'],
  firstTime: [
    '처음 오셨군요. 이름을 알려 주시면 가입이 끝납니다.',
    'Welcome. Tell us your name to finish signing up.',
  ],
  accept: [
    '만 14세 이상이며, 이용약관과 개인정보 수집·이용에 동의합니다.',
    'I am 14 or older, and agree to the terms and the privacy policy.',
  ],
  legal: {
    terms: ['이용약관', 'Terms of service'],
    privacy: ['개인정보 처리방침', 'Privacy policy'],
  },
  roles: {
    customer: ['고객', 'Customer'],
    staff: ['직원', 'Staff'],
    admin: ['관리자', 'Admin'],
  },
  language: ['언어', 'Language'],
  languages: {
    device: ['기기 설정', 'Same as device'],
    ko: ['한국어', '한국어'],
    en: ['English', 'English'],
  },
} as const;
