export const errors = {
  firm_unfilled: 409,
} as const;

export type FieldCodes =
  | 'signature_too_short'
  | 'unprintable'
  | 'unprintable_in_firm'
  | 'unprintable_in_project'
  | 'attachment_encrypted'
  | 'attachment_signed'
  | 'attachment_unreadable'
  | 'qty_invalid'
  | 'total_too_big';
