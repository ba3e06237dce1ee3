import { z } from 'zod';
import { language } from './accounts';
import { email, spelledField } from './addresses';
import { readBusinessNumber } from './businessNumber';
import { MAX_TERMS_CHARACTERS } from './contractTerms';
import { optionalText, text } from './fields';
import { route } from './route';

const firmInput = z.object({
  name: text(80),
  representative: text(40),
  businessNumber: spelledField(readBusinessNumber, 'business_number_invalid'),
  licenceNumber: text(60),
  address: text(200),
  phone: text(30),
  email,
  terms: optionalText(MAX_TERMS_CHARACTERS),
});

/** Its texts are empty until an admin fills the profile in. */
const firm = z.object({
  name: z.string(),
  representative: z.string(),
  businessNumber: z.string(),
  licenceNumber: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  terms: z.string().nullable(),
});
export type Firm = z.output<typeof firm>;

export const legalPages = ['terms', 'privacy'] as const;
export type LegalPage = (typeof legalPages)[number];

const legalText = z.object({
  title: z.string(),
  sections: z.array(z.object({ heading: z.string(), body: z.string() })),
});
export type LegalText = z.output<typeof legalText>;

const inLanguage = z.object({ language });

export const firmRoutes = {
  read: route({
    method: 'GET',
    path: '/firm',
    access: 'user',
    summary: "The firm's profile",
    reply: firm,
  }),
  save: route({
    method: 'PUT',
    path: '/firm',
    access: 'admin',
    summary: "Replace the firm's profile",
    body: firmInput,
    reply: firm,
  }),
  legalPage: route({
    method: 'GET',
    path: '/legal/:page',
    access: 'public',
    summary: 'A legal page, as HTML',
    query: inLanguage,
    reply: z.string(),
  }),
  legalText: route({
    method: 'GET',
    path: '/legal/:page/text',
    access: 'public',
    summary: 'A legal page, as sections of text',
    query: inLanguage,
    reply: legalText,
  }),
};
