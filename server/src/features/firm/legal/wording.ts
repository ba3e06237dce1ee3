import type { Language } from '@meokjul/domain/accounts';

/** A legal page in each language, given the firm's name: its title, and each section's body by heading. */
export type Wording = Record<
  Language,
  (firm: string) => { title: string; sections: Record<string, string> }
>;
