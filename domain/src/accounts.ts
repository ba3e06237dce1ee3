import { z } from 'zod';
import { email, phone } from './addresses';
import {
  characterCount,
  fieldIssue,
  id,
  instant,
  optionalText,
  plainText,
  text,
} from './fields';
import { done, pageOf, route, type Access } from './route';

export const roles = ['customer', 'staff', 'admin'] as const;
export type Role = (typeof roles)[number];

export const languages = ['ko', 'en'] as const;
export type Language = (typeof languages)[number];

export const isStaff = ({ role }: { role: Role }) => role !== 'customer';

export const hasAccess = (person: { role: Role }, access: Access) =>
  access === 'admin'
    ? person.role === 'admin'
    : access !== 'staff' || isStaff(person);

/** The display name of every deleted account. The app shows it in its own language. */
export const DELETED_USER = 'deleted user';

export const CODE_MINUTES = 5;
const PASSWORD_MIN = 8;

export const user = z.object({
  id,
  role: z.enum(roles),
  displayName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  title: z.string().nullable(),
  language: z.enum(languages),
  hasPassword: z.boolean(),
  /** Whether mail or SMS follows up on what waits in a closed app. */
  reminders: z.boolean(),
  disabledAt: instant.nullable(),
  createdAt: instant,
});
export type User = z.output<typeof user>;

export const signIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user,
});
export type SignIn = z.output<typeof signIn>;

export const password = plainText.min(1).max(256).normalize('NFC');
export const newPassword = password.refine(
  value => characterCount(value) >= PASSWORD_MIN,
  fieldIssue('too_short', PASSWORD_MIN),
);
export const code = z
  .string()
  .overwrite(typed => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .min(1)
  .regex(/^\d{6}$/, fieldIssue('code_invalid'));
export const displayName = text(40);
export const acceptTerms = z
  .boolean()
  .refine(Boolean, fieldIssue('terms_not_accepted'));

export const language = z.enum(languages).default('ko');
const refreshBody = z.object({ refreshToken: z.string().min(1).max(200) });

export const accountRoutes = {
  methods: route({
    method: 'GET',
    path: '/auth/methods',
    access: 'public',
    summary: 'Whether this server signs people in by phone',
    reply: z.object({ phone: z.boolean() }),
  }),
  requestSignUp: route({
    method: 'POST',
    path: '/auth/signup/request',
    access: 'public',
    summary: 'Mail a sign-up code',
    body: z.object({ email, language }),
    reply: done,
  }),
  signUp: route({
    method: 'POST',
    path: '/auth/signup/verify',
    access: 'public',
    summary: 'Make an account with a mailed code',
    body: z.object({
      email,
      code,
      password: newPassword,
      displayName,
      acceptTerms,
      language,
    }),
    reply: signIn,
  }),
  requestReset: route({
    method: 'POST',
    path: '/auth/password/request',
    access: 'public',
    summary: 'Mail a code for resetting a password',
    body: z.object({ email }),
    reply: done,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/password/reset',
    access: 'public',
    summary: 'Set a new password and end every other sign-in',
    body: z.object({ email, code, password: newPassword }),
    reply: signIn,
  }),
  logIn: route({
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in with e-mail and password',
    body: z.object({ email, password }),
    reply: signIn,
  }),
  requestPhoneCode: route({
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Text a sign-in code',
    body: z.object({ phone, language }),
    reply: done,
  }),
  verifyPhoneCode: route({
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Sign in, or make an account, with a texted code',
    body: z.object({
      phone,
      code,
      language,
      displayName: displayName.optional(),
      acceptTerms: z.boolean().optional(),
    }),
    reply: signIn,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token for new tokens',
    body: refreshBody,
    reply: signIn,
  }),
  logOut: route({
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    summary: 'End the sign-in that a refresh token belongs to',
    body: refreshBody,
    reply: done,
  }),
  me: route({
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'The signed-in user',
    reply: user,
  }),
  editMe: route({
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Change name, job title (staff only), language or reminders',
    body: z
      .object({
        displayName,
        title: optionalText(40),
        language: z.enum(languages),
        reminders: z.boolean(),
      })
      .partial(),
    reply: user,
  }),
  staff: route({
    method: 'GET',
    path: '/staff',
    access: 'staff',
    summary: 'All active staff, by name',
    reply: pageOf(user.pick({ id: true, displayName: true, title: true })),
  }),
};
