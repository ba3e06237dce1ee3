export const errors = {
  bad_request: [
    '요청을 처리하지 못했습니다. 다시 시도해 주세요.',
    'The request could not be read. Please try again.',
  ],
  signed_out: [
    '로그인이 만료되었습니다. 다시 로그인해 주세요.',
    'Your sign-in has ended. Please sign in again.',
  ],
  wrong_password: [
    '이메일 또는 비밀번호가 맞지 않습니다.',
    'The e-mail or password is incorrect.',
  ],
  wrong_code: [
    '인증번호가 맞지 않거나 만료되었습니다.',
    'The code is wrong or has expired.',
  ],
  account_disabled: [
    '사용이 중지된 계정입니다. 회사에 문의해 주세요.',
    'This account is disabled. Please contact the firm.',
  ],
  forbidden: [
    '이 작업을 할 권한이 없습니다.',
    'You do not have permission to do this.',
  ],
  not_found: [
    '삭제되었거나 볼 수 있는 권한이 없습니다.',
    'It was deleted, or you no longer have access to it.',
  ],
  wrong_state: [
    '그사이 내용이 바뀌었습니다. 최신 내용을 확인해 주세요.',
    'This has changed in the meantime. Please check the latest state.',
  ],
  last_admin: [
    '마지막 관리자입니다. 먼저 다른 관리자를 지정해 주세요.',
    'You are the last admin. Appoint another one first.',
  ],
  body_too_large: [
    '내용이 너무 깁니다. 줄여서 다시 보내 주세요.',
    'This is too long to send. Please shorten it.',
  ],
  image_too_large: [
    '사진은 15MB까지 올릴 수 있습니다.',
    'A photo can be at most 15 MB.',
  ],
  validation: [
    '입력한 내용을 확인해 주세요.',
    'Please check what you entered.',
  ],
  file_empty: [
    '내용이 없는 파일입니다. 다른 파일을 골라 주세요.',
    'The file is empty. Please choose another.',
  ],
  file_damaged: [
    '파일이 손상되어 열 수 없습니다. 다른 파일을 골라 주세요.',
    'The file is damaged or cut short. Please choose another.',
  ],
  image_type_unsupported: [
    'JPG, PNG, WebP, HEIC 사진만 올릴 수 있습니다.',
    'Only JPG, PNG, WebP and HEIC photos can be added.',
  ],
  image_too_many_pixels: [
    '사진이 1억 2천만 화소를 넘습니다. 크기를 줄여 주세요.',
    'The image is over 120 megapixels. Please make it smaller.',
  ],
  sms_unavailable: [
    '문자를 보낼 수 없습니다. 이메일을 이용해 주세요.',
    'Text messages are not available. Please use e-mail.',
  ],
  rate_limited: [
    '요청이 너무 많습니다. 1분 뒤에 다시 시도해 주세요.',
    'Too many requests. Try again in a minute.',
  ],
  too_many_codes: [
    '인증번호를 너무 자주 요청했습니다. 1시간 뒤에 다시 시도해 주세요.',
    'Too many codes were requested. Try again in an hour.',
  ],
  too_many_guesses: [
    '인증번호를 너무 많이 틀렸습니다. 내일 다시 시도해 주세요.',
    'Too many wrong codes. Try again tomorrow.',
  ],
  password_paused: [
    '비밀번호를 여러 번 틀렸습니다. 15분 뒤에 다시 시도하거나 비밀번호를 새로 정해 주세요.',
    'Too many wrong passwords. Wait 15 minutes, or reset your password.',
  ],
  internal: [
    '문제가 생겼습니다. 잠시 뒤에 다시 시도해 주세요.',
    'Something went wrong. Please try again shortly.',
  ],
  unavailable: [
    '서버가 잠시 응답하지 않습니다. 곧 다시 시도해 주세요.',
    'The server is briefly unavailable. Please try again soon.',
  ],
  storage_full: [
    '서버에 저장 공간이 없습니다. 회사에 알려 주세요.',
    'The server is out of storage. Please tell the firm.',
  ],
} as const;

export const fields = {
  required: ['필수 항목입니다.', 'This is required.'],
  invalid: ['올바른 값이 아닙니다.', 'This is not a valid value.'],
  too_short: ['너무 짧습니다.', 'This is too short.'],
  too_long: ['너무 깁니다.', 'This is too long.'],
  too_small: ['너무 작습니다.', 'This is too small.'],
  too_big: ['너무 큽니다.', 'This is too large.'],
  too_many: ['넣을 수 있는 개수를 넘었습니다.', 'There are too many.'],
  bad_characters: [
    '저장할 수 없는 문자가 들어 있습니다.',
    'This holds a character that cannot be saved.',
  ],
  not_a_number: ['숫자로 입력해 주세요.', 'Enter a number.'],
  not_whole: ['소수점 없이 입력해 주세요.', 'Enter a whole number.'],
  email_invalid: [
    'name@example.com 형식으로 입력해 주세요.',
    'Enter an address such as name@example.com.',
  ],
  phone_invalid: [
    '010으로 시작하는 휴대전화 번호를 입력해 주세요.',
    'Enter a Korean mobile number, such as 010-1234-5678.',
  ],
  address_invalid: [
    '이메일 주소나 휴대전화 번호를 입력해 주세요.',
    'Enter an e-mail address or a Korean mobile number.',
  ],
  code_invalid: ['숫자 6자리를 입력해 주세요.', 'Enter the six digits.'],
  terms_not_accepted: [
    '가입하려면 동의가 필요합니다.',
    'You need to agree in order to sign up.',
  ],
  date_invalid: ['올바른 날짜가 아닙니다.', 'This is not a valid date.'],
  date_in_future: [
    '미래 날짜는 고를 수 없습니다.',
    'The date cannot be after today.',
  ],
  ends_before_start: [
    '종료일이 시작일보다 빠릅니다.',
    'The end is before the start.',
  ],
  area_invalid: [
    '84, 84.97㎡, 25평처럼 입력해 주세요.',
    'Enter it like 84, 84.97 m2 or 25 pyeong.',
  ],
  person_unknown: [
    '더 이상 지정할 수 없는 사람이 있습니다.',
    'One of these people can no longer be chosen.',
  ],
  already_member: [
    '이미 이 현장의 고객입니다.',
    'This person is already a customer of the project.',
  ],
  already_invited: [
    '이미 초대한 주소입니다.',
    'This address is already invited.',
  ],
  address_is_staff: [
    '직원의 주소입니다. 직원은 모든 현장을 볼 수 있습니다.',
    'This address belongs to staff, who already see every project.',
  ],
  sms_unavailable: errors.sms_unavailable,
  file_unavailable: [
    '첨부할 수 없는 파일이 있습니다. 지우고 다시 올려 주세요.',
    'A file can no longer be attached. Remove it and add it again.',
  ],
  pct_conflicts_status: [
    '진행률과 상태가 서로 맞지 않습니다.',
    'The percent does not fit the status.',
  ],
} as const;
