export const errors = {
  file_too_large: 413,
  pdf_required: 422,
  pdf_or_image_required: 422,
  pdf_needs_password: 422,
  pdf_too_complex: 422,
  schedule_not_empty: 409,
  schedule_full: 409,
} as const;
