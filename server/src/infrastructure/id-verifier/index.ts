import { unjudged, type IdVerifier } from './idVerifier';

export const createIdVerifier = (): IdVerifier => ({
  check: async () => unjudged('checker_failed'),
  stop: async () => {},
});
