import { PASSWORD } from '../../dev/server/people';
import { planPdf } from '../../server/src/features/drawings/test/fixtures';
import { runAdmin, spawnServer } from '../support/processes';
import { createTestResources } from '../support/server';
import {
  answer,
  button,
  chooseDay,
  expect,
  fill,
  pickFiles,
  serveApp,
  shown,
  tab,
  tap,
  test as base,
} from './support';

const test = base.extend({
  /** The release server as its own process, on an empty database, with the app in front of it. */
  async release({}, provide) {
    const resources = await createTestResources();
    const server = await spawnServer(resources.environment);
    const app = await serveApp(server.url);
    await provide({ ...resources, url: app.url });
    await server.stop();
    await app.close();
    await resources.clear();
  },
});

test('an owner gets from an empty database to a project with a schedule, a drawing and a customer', async ({
  release,
  phone,
}) => {
  async function signUp(email: string, name: string) {
    const page = await phone(undefined, { at: release.url });
    await tap(page, '회원가입');
    await fill(page, { 이메일: email });
    await tap(page, '인증번호 받기');
    await fill(page, {
      인증번호: await release.codeSentTo(email),
      비밀번호: PASSWORD,
      이름: name,
    });
    await page.getByRole('checkbox').click();
    await tap(page, '가입하고 시작하기');
    await expect(shown(page, '아직 진행 중인 공사가 없습니다')).toBeVisible();
    return page;
  }

  const owner = await signUp('owner@example.com', '강민석');
  expect(
    await runAdmin(
      release.environment,
      'set-role',
      'owner@example.com',
      'admin',
    ),
  ).toMatchObject({ code: 0 });

  await expect(button(owner, '회사 정보 입력')).toBeVisible();
  await tap(owner, '새 현장');
  await fill(owner, {
    현장명: '첫 현장',
    '현장 주소': '서울 마포구 망원동',
    면적: '84',
  });
  await chooseDay(owner, '착공일', '2027-03-02');
  await chooseDay(owner, '준공 예정일', '2027-04-09');
  await tap(owner, '현장 만들기');

  await tap(owner, '현장 관리');
  await answer(owner, /^도면 올리기/);
  await pickFiles(owner, '파일 선택', { '안방 평면도.pdf': await planPdf() });
  await tap(owner, '올리고 고객에게 알리기');

  await tap(owner, '현장 관리');
  await answer(owner, /^일정 관리/);
  await tap(owner, '표준 공정으로 만들기');
  await tap(owner, '창호 작업일 줄이기');
  await tap(owner, '공정 13개로 일정 만들기');

  await tab(owner, '개요').click();
  await tap(owner, /초대하거나 내보내기/);
  await fill(owner, { '이메일 또는 휴대전화 번호': 'customer@example.com' });
  await tap(owner, '초대 보내기');
  await release.takeMessageTo('customer@example.com');
  const customer = await signUp('customer@example.com', '김서연');
  await tap(owner, '김서연 님 연결');
  await answer(owner, '김서연 님 연결');

  await tap(customer, /첫 현장/);
  await tab(customer, '일정').click();
  await expect(shown(customer, '13개 공정 중 0개 완료')).toBeVisible();
  await expect(shown(customer, /4월 6일 종료 예정/)).toBeVisible();
  await tab(customer, '도면').click();
  await expect(button(customer, '안방 평면도 1차 다운로드')).toBeVisible();
});
