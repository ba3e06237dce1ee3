import { PASSWORD } from '../../dev/server/people';
import {
  fillFirm,
  REASON,
} from '../../server/src/features/contracts/test/fixtures';
import { photo } from '../support/photos';
import { newEmail } from '../support/server';
import {
  answer,
  button,
  chooseDay,
  expect,
  fill,
  pickFiles,
  shown,
  tab,
  tap,
  test,
} from './support';
import { drawSignature } from './support/signing';

test('a whole job, from a prospect’s sign-up to completion, on two phones', async ({
  server,
  phone,
}) => {
  await fillFirm(server);
  const home = await phone();
  const office = await phone(await server.person('staff'));
  async function manage(action: RegExp) {
    await tab(office, '개요').click();
    await tap(office, '현장 관리');
    await answer(office, action);
  }

  await test.step('the prospect signs up and asks for a quote', async () => {
    const email = newEmail();
    await tap(home, '회원가입');
    await fill(home, { 이메일: email });
    await tap(home, '인증번호 받기');
    await fill(home, {
      인증번호: await server.codeSentTo(email),
      비밀번호: PASSWORD,
      이름: '윤정희',
    });
    await home.getByRole('checkbox').click();
    await tap(home, '가입하고 시작하기');
    await tap(home, '견적 문의');
    await home.getByRole('radio', { name: '주택' }).click();
    await fill(home, {
      면적: '30평',
      지역: '경기 양평군',
      '최소 예산': '3천만',
      '최대 예산': '5천만',
    });
    await home.getByRole('radio', { name: '다음 달' }).click();
    await tap(home, '문의 보내기');
    await tap(home, '내 문의 보기');
  });

  await test.step('staff answer it and open a project', async () => {
    await tab(office, '업무함').click();
    await tap(office, /윤정희 · 경기 양평군/);
    await tap(office, '답변하기');
    await fill(office, {
      '답변 내용': '부가세 포함입니다.',
      '견적 금액': '4천만',
    });
    await tap(office, '답변 보내기');
    await expect(button(home, /40,000,000원.*견적 완료/)).toBeVisible();
    await tap(office, '현장으로 만들기');
    await chooseDay(office, '착공일', '2026-03-02');
    await chooseDay(office, '준공 예정일', '2026-04-10');
    await tap(office, '현장 만들기');
    await tap(home, '뒤로');
    await tap(home, /경기 양평군 주택/);
  });

  await test.step('the contract is issued, questioned and rewritten', async () => {
    await manage(/^계약서 작성/);
    await fill(office, { '항목 1': '전체 공사', '항목 1 금액': '4천만' });
    await tap(office, '발행하고 고객에게 보내기');
    await tap(home, /계약 항목에 동의해 주세요/);
    await tap(home, '재작성 요청');
    await fill(home, { '고칠 내용': REASON });
    await answer(home, '요청 보내기');
    await tab(office, '문서').click();
    await tap(office, /재작성 요청됨/);
    await tap(office, '수락하고 새로 작성');
    await fill(office, { '항목 1 금액': '3천8백만' });
    await tap(office, '발행하고 고객에게 보내기');
    await expect(shown(home, '공사 계약서 (제2판)')).toBeVisible();
  });

  await test.step('the customer signs', async () => {
    await home.getByRole('checkbox', { name: '모든 항목에 동의' }).click();
    await tap(home, '서명하기');
    await pickFiles(home, '사진 찍기', { 'card.jpg': photo });
    await tap(home, '이 사진으로 확인받기');
    await drawSignature(home);
    await tap(home, '다음');
    await home.getByRole('checkbox', { name: '전자서명' }).click();
    await tap(home, '38,000,000원 계약에 서명');
    await tap(home, '계약서 보기');
    await tap(home, '뒤로');
    await expect(shown(office, /^서명 완료$/)).toBeVisible();
  });

  await test.step('the work is planned and logged', async () => {
    await manage(/^일정 관리/);
    await tap(office, '공정 추가');
    await fill(office, { 공정명: '철거와 마감' });
    await tap(office, '저장');
    await manage(/^일지 쓰기/);
    await fill(office, { '작업 내용': '철거를 마쳤습니다.', '작업 인원': '3' });
    await pickFiles(office, '앨범에서 선택', { 'site.jpg': photo });
    await expect(button(office, '사진 1 빼기')).toBeVisible();
    await tap(office, '일지 올리기');
    await tab(home, '일지').click();
    await tap(home, /철거를 마쳤습니다/);
    await expect(button(home, '사진 1/1')).toBeVisible();
    await tap(home, '뒤로');
  });

  await test.step('an extra quote is approved', async () => {
    await manage(/^추가 견적 작성/);
    await fill(office, {
      '변경 사유': '배관에서 물이 샙니다.',
      '항목 1': '배관 교체',
      '항목 1 단가': '100만',
    });
    await tap(office, '고객에게 보내기');
    await tab(home, '개요').click();
    await tap(home, /추가 견적 1호를 확인해 주세요/);
    await tap(home, '승인');
    await drawSignature(home);
    await tap(home, '1,100,000원 승인');
    for (const page of [home, office]) {
      await expect(
        shown(page, '윤정희 님이 서명하고 승인했습니다'),
      ).toBeVisible();
      await tap(page, '뒤로');
    }
  });

  await test.step('the project is completed', async () => {
    await manage(/^일정 관리/);
    await tap(office, /철거와 마감/);
    await office.getByRole('radio', { name: '완료' }).click();
    await tap(office, '저장');
    await manage(/^현장 정보 수정/);
    await office.getByRole('radio', { name: '완료' }).click();
    await tap(office, '저장');
    await tab(home, '문서').click();
    await expect(
      shown(home, '총 공사비 · 부가세 포함39,100,000원'),
    ).toBeVisible();
    await tap(home, '뒤로');
    await expect(button(home, /경기 양평군 주택/)).toHaveText(/완료.*100%/);
  });
});
