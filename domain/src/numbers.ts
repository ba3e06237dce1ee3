/** 1234567.5 as 1,234,567.5, the same on every JavaScript engine. */
export const withCommas = (value: number | bigint) =>
  String(value).replace(/\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));
