export const errors = {
  contract_already_signed: 409,
  document_changed: 409,
  id_attempts_used: 429,
  id_awaiting_review: 429,
} as const;

export type FieldCodes =
  | 'signer_not_customer'
  | 'percent_invalid'
  | 'instalments_not_whole'
  | 'resident_number';
