import * as z from 'zod';

/** The server enforces the same range for a new password. */
export const PASSWORD_LENGTH_RANGE = { minimum: 8, maximum: 256 };

const { minimum, maximum } = PASSWORD_LENGTH_RANGE;
// These catch typing mistakes. The server has the full rules, and names the field that it refuses.
const ADDRESS_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const ASCII_LOCAL_PART_PATTERN = /^[!-~]+@/;
const email = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail address.')
  .regex(ADDRESS_PATTERN, 'This doesn’t look like an e-mail address.')
  .regex(ASCII_LOCAL_PART_PATTERN, 'Use only English letters before the @, such as i for ı.');

export const authFormSchemas = {
  signIn: z.object({ email, password: z.string().min(1, 'Enter your password.') }),
  signUp: z.object({
    email,
    password: z
      .string()
      .min(minimum, `Use at least ${minimum} characters.`)
      .max(maximum, `Use at most ${maximum} characters.`),
  }),
  resetPassword: z.object({ email, password: z.string() }),
};

export type AuthMode = keyof typeof authFormSchemas;
export type AuthFormValues = z.infer<(typeof authFormSchemas)[AuthMode]>;
