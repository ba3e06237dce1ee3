import type { IdReason } from '@meokjul/domain/idReasons';
import type { Pair } from '../pairs';

// The same words for several reasons, so that the advice accuses nobody and teaches no forger.
const retakeOriginal = [
  '사진으로는 신분증을 확인하지 못했습니다. 케이스에서 꺼낸 실물 신분증을 밝은 곳에 평평하게 놓고 다시 찍어 주세요.',
  'We could not confirm the card from this photo. Take the original card out of its sleeve, lay it flat in good light and try again.',
] as const;

/** `advice` is for the customer, `finding` for the admin who reviews the card. */
export const idReasons = {
  no_card: {
    advice: [
      '사진에서 신분증을 찾지 못했습니다. 주민등록증이나 운전면허증의 앞면이 화면에 가득 차게 찍어 주세요.',
      'We found no card in the photo. Fill the frame with the front of your resident registration card or driver’s licence.',
    ],
    finding: [
      '사진에서 신분증을 찾지 못했습니다.',
      'No card was found in the photo.',
    ],
  },
  unsupported_document: {
    advice: [
      '주민등록증과 운전면허증의 앞면만 확인할 수 있습니다. 여권 등 다른 신분증은 담당자에게 말씀하시면 직접 뵙고 확인해 드립니다.',
      'We can check only the front of a Korean resident registration card or driver’s licence. For a passport or another document, ask us to check it in person.',
    ],
    finding: [
      '주민등록증이나 운전면허증으로 보이지 않습니다.',
      'It does not look like a resident registration card or a driver’s licence.',
    ],
  },
  too_small: {
    advice: [
      '신분증이 너무 작게 찍혔습니다. 더 가까이에서 찍어 주세요.',
      'The card is too small in the photo. Move closer and try again.',
    ],
    finding: [
      '글자가 너무 작아 읽을 수 없습니다.',
      'The print is too small to read.',
    ],
  },
  cut_off: {
    advice: [
      '신분증 일부가 잘렸습니다. 네 모서리가 모두 나오게 찍어 주세요.',
      'Part of the card is outside the photo. Show all four corners.',
    ],
    finding: [
      '신분증 일부가 사진 밖에 있습니다.',
      'Part of the card is outside the photo.',
    ],
  },
  edges_unclear: {
    advice: [
      '신분증의 테두리가 잘 보이지 않습니다. 글자나 무늬가 없는 어두운 바닥에 놓고 찍어 주세요.',
      'The card’s edges do not show clearly. Lay it on a dark, plain surface and try again.',
    ],
    finding: [
      '신분증과 바닥을 구분하지 못했습니다.',
      'The card could not be distinguished from the background.',
    ],
  },
  too_dark: {
    advice: [
      '사진이 어둡습니다. 밝은 곳에서 다시 찍어 주세요.',
      'The photo is too dark. Try again in brighter light.',
    ],
    finding: [
      '사진이 어두워 읽을 수 없습니다.',
      'The photo is too dark to read.',
    ],
  },
  blurred: {
    advice: [
      '사진이 흐립니다. 신분증을 바닥에 놓고, 화면을 눌러 초점을 맞춘 뒤 찍어 주세요.',
      'The photo is blurred. Put the card down, tap the screen to focus and hold still.',
    ],
    finding: [
      '사진이 흐려 읽을 수 없습니다.',
      'The photo is too blurred to read.',
    ],
  },
  glare: {
    advice: [
      '빛이 반사되어 글자가 가려졌습니다. 플래시를 끄고 조명을 피해 찍어 주세요.',
      'A reflection hides the print. Turn the flash off and move the card away from the light.',
    ],
    finding: ['빛 반사가 글자를 가렸습니다.', 'A reflection hides the print.'],
  },
  number_unreadable: {
    advice: [
      '주민등록번호 앞자리를 읽지 못했습니다. 앞 6자리와 하이픈(-)은 보이게 두고, 뒷자리만 가려 주세요.',
      'We could not read the start of the resident number. Leave its first six digits and the hyphen showing, and cover only the rest.',
    ],
    finding: [
      '주민등록번호 앞자리를 읽지 못했습니다.',
      'The start of the resident number could not be read.',
    ],
  },
  name_unreadable: {
    advice: [
      '이름을 읽지 못했습니다. 이름이 가려지지 않게 다시 찍어 주세요.',
      'We could not read the name. Make sure that nothing covers it and try again.',
    ],
    finding: ['이름을 읽지 못했습니다.', 'The name could not be read.'],
  },
  issue_date_unreadable: {
    advice: [
      '발급일을 읽지 못했습니다. 신분증 아래쪽의 날짜가 잘 보이게 다시 찍어 주세요.',
      'We could not read the date of issue. Make sure that the date near the bottom of the card shows clearly.',
    ],
    finding: [
      '발급일을 읽지 못했습니다.',
      'The date of issue could not be read.',
    ],
  },
  checker_busy: {
    advice: [
      '지금 확인 요청이 많습니다. 1분쯤 뒤에 다시 보내 주세요.',
      'Several cards are being checked right now. Please try again in a minute.',
    ],
    finding: [
      '대기 중인 확인이 많아 처리하지 못했습니다.',
      'Too many checks were waiting.',
    ],
  },
  checker_failed: {
    advice: [
      '확인 중에 문제가 생겼습니다. 잠시 뒤에 다시 보내 주세요.',
      'Something went wrong on our side. Please try again shortly.',
    ],
    finding: [
      '자동 확인이 중단되었거나 제한 시간을 넘겼습니다.',
      'The automatic check stopped or ran out of time.',
    ],
  },

  impossible_birth_date: {
    advice: retakeOriginal,
    finding: [
      '생년월일이 달력에 없거나 아직 오지 않은 날짜입니다.',
      'The date of birth is not in the calendar, or is in the future.',
    ],
  },
  impossible_age: {
    advice: retakeOriginal,
    finding: [
      '생년월일로 계산한 나이가 120세를 넘습니다.',
      'The date of birth gives an age over 120.',
    ],
  },
  impossible_issue_date: {
    advice: retakeOriginal,
    finding: [
      '발급일이 달력에 없거나 아직 오지 않은 날짜입니다.',
      'The date of issue is not in the calendar, or is in the future.',
    ],
  },
  issued_too_young: {
    advice: retakeOriginal,
    finding: [
      '이 신분증을 받을 수 있는 나이가 되기 전에 발급되었습니다.',
      'It was issued before the holder was old enough for this document.',
    ],
  },

  name_mismatch: {
    advice: [
      '계약서의 서명자 이름을 신분증에서 확인하지 못했습니다. 이름이 선명하게 나오도록 다시 찍어 주세요. 계약서의 이름이 잘못되었다면 재작성을 요청해 주세요.',
      'We could not match the card to the signer’s name on the contract. Retake it with the name in focus, or ask for a rewrite if the contract has your name wrong.',
    ],
    finding: [
      '신분증에서 읽은 이름이 서명자 이름과 다릅니다.',
      'The name read from the card is not the signer’s.',
    ],
  },
  portrait_missing: {
    advice: [
      '신분증의 얼굴 사진이 잘 보이지 않습니다. 사진을 가리지 말고 다시 찍어 주세요.',
      'The portrait does not show clearly. Leave it uncovered and try again.',
    ],
    finding: [
      '얼굴 사진이 없거나, 가려졌거나, 단색 그림처럼 보입니다.',
      'The portrait is missing, covered, or looks like a flat drawing.',
    ],
  },
  specimen_mark: {
    advice: retakeOriginal,
    finding: [
      '‘견본’ 또는 ‘SPECIMEN’ 표시가 있습니다.',
      'The card is marked 견본 or SPECIMEN.',
    ],
  },
  grey_copy: {
    advice: [
      '신분증의 색이 보이지 않습니다. 필터를 끄고 실물 신분증을 컬러로 찍어 주세요.',
      'The card’s colours do not show. Photograph the original card in colour, with no filter.',
    ],
    finding: [
      '색이 없어 흑백 복사본으로 보입니다.',
      'The card has no colour, like a photocopy.',
    ],
  },
  digit_patched: {
    advice: retakeOriginal,
    finding: [
      '숫자 하나의 바탕색이 주변과 다릅니다. 덧붙인 흔적일 수 있습니다.',
      'One digit’s background differs from its surroundings. It may have been pasted over.',
    ],
  },
  digit_off_line: {
    advice: retakeOriginal,
    finding: [
      '숫자 하나가 줄에서 벗어나 있습니다.',
      'One digit sits off the line of the others.',
    ],
  },
  picture_reused: {
    advice: retakeOriginal,
    finding: [
      '다른 계정에서 같은 사진을 제출한 적이 있습니다.',
      'Another account has submitted the same picture.',
    ],
  },
} as const satisfies Record<IdReason, { advice: Pair; finding: Pair }>;
