import type { Language } from '@meokjul/domain/accounts';
import { found } from '@meokjul/domain/errors';
import type { Firm, LegalText } from '@meokjul/domain/firm';
import escapeHtml from 'escape-html';
import { deletion } from './deletion';
import { privacy } from './privacy';
import { terms } from './terms';

const wordings = new Map([
  ['terms', terms],
  ['privacy', privacy],
  ['account-deletion', deletion],
]);

const labels = {
  ko: {
    firm: '회사',
    contact: '연락처',
    representative: '대표자',
    businessNumber: '사업자등록번호',
    address: '주소',
    phone: '전화',
    email: '이메일',
  },
  en: {
    firm: 'the firm',
    contact: 'Contact',
    representative: 'Representative',
    businessNumber: 'Business number',
    address: 'Address',
    phone: 'Phone',
    email: 'E-mail',
  },
};
const contactFields = [
  'representative',
  'businessNumber',
  'address',
  'phone',
  'email',
] as const;

export function legalTextOf(
  page: string,
  language: Language,
  firm: Firm,
): LegalText {
  const label = labels[language];
  const wording = found(wordings.get(page));
  const { title, sections } = wording[language](firm.name || label.firm);
  if (firm.name) {
    sections[label.contact] = [
      firm.name,
      ...contactFields.map(field => `${label[field]}: ${firm[field]}`),
    ].join('\n');
  }
  return {
    title,
    sections: Object.entries(sections).map(([heading, body]) => ({
      heading,
      body,
    })),
  };
}

const otherLanguage = {
  ko: '<a href="?language=en" lang="en">English</a>',
  en: '<a href="?language=ko" lang="ko">한국어</a>',
};

export const toHtml = (
  { title, sections }: LegalText,
  language: Language,
) => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Meokjul</title>
<style>
  main { font: 1rem/1.7 system-ui, sans-serif; max-width: 42rem; margin: 3rem auto; padding: 0 1rem }
  nav { text-align: right }
  h2 { font-size: 1.125rem; margin: 2rem 0 0.5rem }
  p { margin: 0; white-space: pre-line; word-break: keep-all }
</style>
<main>
<nav>${otherLanguage[language]}</nav>
<h1>${escapeHtml(title)}</h1>
${sections.map(({ heading, body }) => `<h2>${escapeHtml(heading)}</h2>\n<p>${escapeHtml(body)}</p>`).join('\n')}
</main>
</html>`;
