/** The birth date, the hyphen and whichever rear digits show. The end of a licence's number is not one. */
export const RESIDENT_NUMBER = /(?<!\d.*)(\d{6})-(\d{0,7})/;

/** Older licences name the region in place of the first pair. */
export const LICENCE_NUMBER = /\d{2}-\d{6}-\d{2}/;

export const PRINTED_DATE = /(?<!\d)(\d{4})\.(\d{1,2})\.(\d{1,2})/;
