export const files = {
  download: ['다운로드', 'Download'],
  downloading: ['다운로드 중', 'Downloading'],
  cancel: ['다운로드 취소', 'Cancel download'],
  retryDownload: ['다시 다운로드', 'Download again'],
  saved: {
    ios: ['파일 앱에 저장했습니다', 'Saved to the Files app'],
    android: ['다운로드 폴더에 저장했습니다', 'Saved to your Downloads folder'],
  },
  notFetched: [
    '저장하지 못했습니다. {{reason}}',
    'Nothing was saved. {{reason}}',
  ],
  denied: [
    '파일을 저장하려면 설정에서 저장 공간 접근을 허용해 주세요.',
    'To save files, allow access to storage in Settings.',
  ],
  failed: [
    '저장하지 못했습니다. 휴대전화의 남은 저장 공간을 확인해 주세요.',
    'Nothing was saved. Check that your phone has free space.',
  ],
  failedAway: ['다운로드를 마치지 못했습니다', 'The download did not finish'],
  unshared: [
    '파일은 저장했지만 공유 창을 열지 못했습니다.',
    'The file was saved, but the share sheet did not open.',
  ],
  page: ['{{page}} / {{total}}쪽', 'Page {{page}} of {{total}}'],
  noPreview: ['미리 볼 수 없는 파일입니다', 'This file cannot be previewed'],
  noPreviewHint: [
    '다운로드해서 다른 앱으로 열어 보세요.',
    'Download it and open it in another app.',
  ],
  choose: ['파일 선택', 'Choose a file'],
  chooseAnother: ['다른 파일 선택', 'Choose another file'],
  remove: ['파일 빼기', 'Remove the file'],
  uploading: ['올리는 중', 'Uploading'],
  checking: ['파일 확인 중', 'Checking the file'],
  uploaded: ['첨부됨', 'Attached'],
  retryUpload: ['다시 올리기', 'Upload again'],
  unreadable: [
    '파일을 가져오지 못했습니다. 다시 골라 주세요.',
    'The file could not be read. Please choose it again.',
  ],
} as const;
