import type { Transaction } from './context';

/** The admin command needs the database alone. */
export type AdminTransaction = Pick<Transaction, 'db' | 'clock' | 'emit'>;

export interface Command {
  name: string;
  usage: string;
  summary: string;
  /** Gives the line to print. A thrown error's message is printed instead. */
  run(tx: AdminTransaction, args: string[]): Promise<string>;
}
