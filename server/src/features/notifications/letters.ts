import type { Language } from '@meokjul/domain/accounts';

const wording = {
  ko: {
    tag: '[먹줄]',
    events: {
      contract_issued: '서명할 계약서가 도착했습니다',
      quote_issued: '확인할 추가 견적이 있습니다',
      request_answered: '견적 문의에 답변이 왔습니다',
      chat_message: '읽지 않은 채팅 메시지가 있습니다',
    },
    several: (count: number) => `확인할 소식이 ${count}건 있습니다`,
    invitation: '먹줄 앱에서 확인해 주세요.',
    wayOut: '이 알림은 앱의 마이페이지에서 끌 수 있습니다.',
  },
  en: {
    tag: '[Meokjul]',
    events: {
      contract_issued: 'A contract is ready to sign',
      quote_issued: 'An extra quote awaits your decision',
      request_answered: 'Your quote request was answered',
      chat_message: 'You have unread chat messages',
    },
    several: (count: number) => `${count} things are waiting for you`,
    invitation: 'Open the Meokjul app to see more.',
    wayOut: 'You can turn these reminders off on My page in the app.',
  },
};

export type RemindedEvent = keyof typeof wording.ko.events;

export interface Reminder {
  event: RemindedEvent;
  projectName: string | null;
}

/** One letter for all that awaits somebody. It says only that there is something, never amounts or what was written. */
export function reminderLetter(
  language: Language,
  channel: 'mail' | 'sms',
  reminders: Reminder[],
) {
  const { tag, events, several, invitation, wayOut } = wording[language];
  const lines = [
    ...new Set(
      reminders.map(({ event, projectName }) =>
        projectName ? `${projectName}: ${events[event]}` : events[event],
      ),
    ),
  ];
  const list = lines.map(line => `${line}.`).join('\n');
  return {
    subject: `${tag} ${lines.length === 1 ? lines[0] : several(lines.length)}`,
    text:
      channel === 'sms'
        ? `${tag} ${list}`
        : `${list}\n\n${invitation}\n\n${wayOut}`,
  };
}
