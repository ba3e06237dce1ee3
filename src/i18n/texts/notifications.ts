export const notifications = {
  unread: ['읽지 않은 알림 {{count}}개', '{{count}} unread'],
  allRead: ['새 알림이 없습니다', 'Nothing new'],
  isUnread: ['읽지 않음', 'Unread'],
  markAll: ['모두 읽음', 'Mark all read'],
  emptyTitle: ['아직 알림이 없습니다', 'No notifications yet'],
  emptyHint: [
    '새 일지와 계약, 견적 소식을 여기에 모아 드립니다.',
    'News of logs, contracts and quotes is gathered here.',
  ],
  events: {
    log_posted: ['새 작업 일지가 올라왔습니다', 'New work log'],
    log_photos_added: ['일지에 사진이 추가되었습니다', 'Photos added to a log'],
  },
} as const;
