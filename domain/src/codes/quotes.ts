export const errors = {
  firm_unfilled: 409,
} as const;

export type FieldCodes =
  | 'signature_too_short'
  | 'unprintable'
  | 'attachment_encrypted'
  | 'attachment_signed'
  | 'attachment_unreadable'
  | 'qty_invalid'
  | 'total_too_big';
