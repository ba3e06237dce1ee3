export const appUpdate = {
  required: {
    title: ['업데이트가 필요합니다', 'Update required'],
    body: [
      '이 버전은 더 이상 사용할 수 없습니다.\n업데이트한 뒤 계속 이용해 주세요.',
      'This version is no longer supported. Update the app to continue.',
    ],
  },
  recommended: {
    title: ['새 버전이 나왔습니다', 'A new version is out'],
    body: [
      '더 나아진 먹줄을 만나 보세요.\n나중에 업데이트해도 됩니다.',
      'Get the latest improvements now, or update later.',
    ],
  },
  installed: ['현재 버전', 'Your version'],
  minVersion: ['최소 버전', 'Minimum version'],
  recommendedVersion: ['권장 버전', 'Recommended version'],
  open: {
    ios: ['App Store에서 업데이트', 'Update in the App Store'],
    android: ['Google Play에서 업데이트', 'Update on Google Play'],
  },
  later: ['나중에', 'Not now'],
  storeFailed: [
    '스토어를 열지 못했습니다. 스토어 앱에서 "먹줄"을 검색해 주세요.',
    'The store did not open. Please search for "Meokjul" in your store app.',
  ],
  policy: ['앱 버전 정책', 'App version policy'],
  policyHint: ['업데이트 안내와 스토어 주소', 'Update notice and store links'],
  policyNote: [
    '새 버전이 두 스토어에 모두 올라간 뒤에 바꿔 주세요. 이 기기의 버전은 {{version}}입니다.',
    'Raise these only once both stores offer the new version. This phone has {{version}}.',
  ],
  minHint: [
    '이보다 낮은 앱은 업데이트할 때까지 쓸 수 없습니다.',
    'Older apps are blocked until they are updated.',
  ],
  recommendedHint: [
    '이보다 낮은 앱에는 닫을 수 있는 안내가 뜹니다.',
    'Older apps show a notice that can be dismissed.',
  ],
  storeUrl: {
    ios: ['App Store 주소', 'App Store link'],
    android: ['Google Play 주소', 'Google Play link'],
  },
} as const;
