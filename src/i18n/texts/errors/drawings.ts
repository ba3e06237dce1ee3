export const errors = {
  file_too_large: [
    '파일은 50MB까지 올릴 수 있습니다.',
    'A file can be at most 50 MB.',
  ],
  pdf_required: [
    'PDF 파일만 올릴 수 있습니다. PDF로 저장한 뒤 다시 골라 주세요.',
    'Only a PDF can be added. Save it as a PDF and choose it again.',
  ],
  pdf_or_image_required: [
    'PDF, JPG, PNG만 올릴 수 있습니다. CAD 파일은 PDF로 내보낸 뒤 골라 주세요.',
    'Only PDF, JPG and PNG files can be added. Export a CAD file as a PDF first.',
  ],
  pdf_needs_password: [
    '암호가 걸린 PDF입니다. 암호 없이 저장한 뒤 다시 골라 주세요.',
    'This PDF needs a password. Save it without one and choose it again.',
  ],
  pdf_too_complex: [
    '여는 데 너무 오래 걸리는 PDF입니다. 해치나 레이어를 줄여 다시 내보내 주세요.',
    'This PDF takes too long to open. Export it again with fewer hatches or layers.',
  ],
  schedule_not_empty: [
    '그사이 공정이 등록되었습니다. 일정을 확인해 주세요.',
    'Stages were added in the meantime. Please check the schedule.',
  ],
  schedule_full: [
    '공정은 100개까지 넣을 수 있습니다.',
    'A schedule can have at most 100 stages.',
  ],
} as const;
