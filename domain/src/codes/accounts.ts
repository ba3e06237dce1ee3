export const errors = {
  address_taken: 409,
  address_missing: 409,
  last_sign_in_method: 409,
} as const;

export type FieldCodes =
  | 'code_wrong'
  | 'password_wrong'
  | 'business_number_invalid'
  | 'version_invalid'
  | 'store_url_invalid'
  | 'above_recommended'
  | 'above_installed';
