import type { Settings } from '../settings';

export interface SmsSender {
  /** `to` is in E.164. */
  send(to: string, text: string): Promise<void>;
}

type Driver = (
  url: string,
  sms: { to: string; text: string },
  token?: string,
) => Request;

const drivers: Record<NonNullable<Settings['SMS_DRIVER']>, Driver> = {
  kannel(url, sms) {
    const target = new URL(url);
    // Without coding 2 (UCS-2), Hangul arrives as question marks.
    for (const [name, value] of Object.entries({
      ...sms,
      coding: '2',
      charset: 'UTF-8',
    })) {
      target.searchParams.set(name, value);
    }
    return new Request(target);
  },
  webhook: (url, sms, token) =>
    new Request(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(sms),
    }),
};

export function createSmsSender({
  SMS_DRIVER,
  SMS_URL,
  SMS_TOKEN,
}: Settings): SmsSender | null {
  if (!SMS_DRIVER || !SMS_URL) {
    return null;
  }
  return {
    async send(to, text) {
      const response = await fetch(
        drivers[SMS_DRIVER](SMS_URL, { to, text }, SMS_TOKEN),
        {
          redirect: 'error',
          signal: AbortSignal.timeout(10_000),
        },
      );
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`The SMS gateway answered ${response.status}`);
      }
    },
  };
}
