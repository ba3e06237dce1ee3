export const errors = {
  address_taken: [
    '이미 다른 계정에 등록되어 있습니다. 그 계정으로 로그인해 마이페이지에서 지우거나 계정을 삭제한 뒤 다시 등록해 주세요.',
    'Another account holds this address. Sign in to that account, remove the address or delete the account on My page, then add it here.',
  ],
  address_missing: [
    '비밀번호를 쓰려면 먼저 이메일을 등록해 주세요.',
    'Add an e-mail address before setting a password.',
  ],
  last_sign_in_method: [
    '지금은 이것이 유일한 로그인 방법이라 삭제할 수 없습니다.',
    'This is your only way to sign in, so it cannot be removed.',
  ],
} as const;

export const fields = {
  code_wrong: [
    '인증번호가 맞지 않거나 만료되었습니다.',
    'The code is wrong or has expired.',
  ],
  password_wrong: ['비밀번호가 맞지 않습니다.', 'The password is incorrect.'],
  business_number_invalid: [
    '123-45-67890처럼 숫자 10자리를 입력해 주세요.',
    'Enter the ten digits, like 123-45-67890.',
  ],
  version_invalid: [
    '1.2.0처럼 숫자와 점으로 입력해 주세요.',
    'Enter numbers and dots, like 1.2.0.',
  ],
  store_url_invalid: [
    'https://로 시작하는 스토어 주소를 입력해 주세요.',
    'Enter a store link that starts with https://.',
  ],
  above_recommended: [
    '최소 버전은 권장 버전보다 높을 수 없습니다.',
    'The minimum cannot be above the recommended version.',
  ],
  above_installed: [
    '지금 쓰는 앱보다 높아서 이 기기도 막힙니다. 먼저 앱을 업데이트해 주세요.',
    'This would lock out the app that you are using. Update it first.',
  ],
} as const;
