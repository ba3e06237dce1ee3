import { CODE_MINUTES, type Language } from '@meokjul/domain/accounts';
import type { AddressKind, GuardedAction } from '@meokjul/domain/myAccount';

export const codeLetter = (language: Language, code: string) =>
  ({
    ko: {
      subject: '[먹줄] 인증번호를 보내 드립니다',
      text: `[먹줄] 인증번호 ${code}\n${CODE_MINUTES}분 안에 앱에 입력해 주세요. 다른 사람에게 알려 주지 마세요.`,
    },
    en: {
      subject: '[Meokjul] Your code',
      text: `[Meokjul] Code ${code}\nGood for ${CODE_MINUTES} minutes. Never share it.`,
    },
  })[language];

export const alreadySignedUpLetter = (language: Language) =>
  ({
    ko: {
      subject: '[먹줄] 이미 가입된 이메일입니다',
      text: '이 이메일로 가입한 먹줄 계정이 이미 있습니다.\n앱에서 로그인해 주세요. 비밀번호가 기억나지 않으면 "비밀번호 찾기"로 새로 정할 수 있습니다.\n\n직접 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.',
    },
    en: {
      subject: '[Meokjul] You already have an account',
      text: 'This address already has a Meokjul account.\nSign in from the app, or choose "Forgot password" to set a new password.\n\nIf you did not ask for this, you can ignore it.',
    },
  })[language];

const actionNames: Record<GuardedAction, Record<Language, string>> = {
  'change-password': { ko: '비밀번호 변경', en: 'change your password' },
  'remove-email': { ko: '이메일 삭제', en: 'remove your e-mail' },
  'remove-phone': { ko: '휴대전화 번호 삭제', en: 'remove your mobile number' },
  'delete-account': { ko: '계정 삭제', en: 'delete your account' },
};

/** Says what the code will do, so that nobody is talked into passing it on as a mere sign-in code. */
export function actionCodeLetter(
  language: Language,
  action: GuardedAction,
  code: string,
) {
  const { subject, text } = codeLetter(language, code);
  const { ko, en } = actionNames[action];
  const use = { ko: `용도: ${ko}`, en: `It is to ${en}.` }[language];
  return { subject, text: `${text}\n${use}` };
}

const credentialNames = {
  email: { ko: '이메일이', en: 'e-mail address' },
  phone: { ko: '휴대전화 번호가', en: 'mobile number' },
  password: { ko: '비밀번호가', en: 'password' },
};

export const changedLetter = (
  language: Language,
  changed: AddressKind | 'password',
) =>
  ({
    ko: {
      subject: '[먹줄] 로그인 정보가 바뀌었습니다',
      text: `[먹줄] 계정의 ${credentialNames[changed].ko} 바뀌었습니다. 직접 바꾸지 않으셨다면 바로 회사에 알려 주세요.`,
    },
    en: {
      subject: '[Meokjul] Your sign-in details changed',
      text: `[Meokjul] Your account's ${credentialNames[changed].en} was changed. If that was not you, tell the firm at once.`,
    },
  })[language];
