export const errors = {
  request_has_project: 409,
  answered_meanwhile: 409,
} as const;

export type FieldCodes =
  | 'money_invalid'
  | 'money_unit_unclear'
  | 'budget_reversed'
  | 'month_invalid'
  | 'month_past';
