export const drawings = {
  emptyTitle: ['아직 도면이 없습니다', 'No drawings yet'],
  emptyHint: [
    '평면도나 3D 시안이 올라오면 알려 드립니다.',
    'You are notified as soon as a floor plan or a rendering is added.',
  ],
  staffEmptyHint: [
    '+ 버튼으로 평면도와 3D 시안을 올리면 고객이 바로 볼 수 있습니다.',
    'Upload floor plans and renderings with the + button. The customer sees them at once.',
  ],
  sections: {
    floor_plan: ['평면도', 'Floor plans'],
    rendering: ['3D 시안', '3D renderings'],
  },
  kinds: {
    floor_plan: ['평면도', 'Floor plan'],
    rendering: ['3D 시안', '3D rendering'],
  },
  revision: ['{{revision}}차', 'Rev. {{revision}}'],
  named: ['{{title}} {{revision}}차', '{{title}}, rev. {{revision}}'],
  earlier_one: ['이전 도면 {{count}}개', '{{count}} earlier revision'],
  earlier_other: ['이전 도면 {{count}}개', '{{count}} earlier revisions'],
  enlarge: ['{{name}} 크게 보기', 'Enlarge {{name}}'],
  download: ['{{name}} 다운로드', 'Download {{name}}'],
  manage: ['{{name}} 관리', 'Manage {{name}}'],
  upload: ['도면 올리기', 'Upload a drawing'],
  uploadHint: ['평면도 또는 3D 시안', 'A floor plan or a 3D rendering'],
  file: ['파일', 'File'],
  fileHint: [
    'PDF, JPG, PNG를 50MB까지 원본 그대로 올립니다.',
    'A PDF, JPG or PNG of up to 50 MB. It is kept as it is.',
  ],
  kind: ['종류', 'Type'],
  title: ['도면 이름', 'Title'],
  titleExample: ['예: 주방 평면도', 'e.g. Kitchen plan'],
  titleHint: [
    '비워 두면 파일 이름을 씁니다.',
    'Leave it empty to use the file’s name.',
  ],
  becomesNew: [
    '새 도면으로 올라갑니다: {{title}}',
    'It is added as a new drawing: {{title}}',
  ],
  becomesRevision: [
    '{{title}} {{revision}}차로 올라갑니다.',
    'It becomes revision {{revision}} of {{title}}.',
  ],
  revises: ['기존 도면의 수정본인가요?', 'Does it revise one of these?'],
  needsFile: [
    '올릴 파일을 먼저 골라 주세요.',
    'Choose a file to upload first.',
  ],
  submit: ['올리고 고객에게 알리기', 'Upload and notify'],
  uploaded: ['도면을 올렸습니다', 'Drawing uploaded'],
  revise: ['수정본 올리기', 'Upload a new revision'],
  reviseHint: [
    '이전 도면도 계속 볼 수 있습니다',
    'Earlier ones stay available',
  ],
  remove: ['이 도면 삭제', 'Delete this revision'],
  removeHint: ['잘못 올린 파일일 때', 'For a file uploaded by mistake'],
  removeTitle: ['이 도면을 삭제할까요?', 'Delete this revision?'],
  removeBody: [
    '{{name}} 파일이 고객의 화면에서도 사라지며 되돌릴 수 없습니다. 다른 차수는 남습니다.',
    '{{name}} disappears for the customer too, and cannot be brought back. Other revisions stay.',
  ],
  removed: ['도면을 삭제했습니다', 'Revision deleted'],
} as const;
