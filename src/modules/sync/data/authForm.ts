import * as z from 'zod';

/** The server enforces the same range for a new password. */
export const PASSWORD_LENGTH_RANGE = { minimum: 8, maximum: 256 };

const { minimum, maximum } = PASSWORD_LENGTH_RANGE;
// The lenient pattern allows Turkish letters. The server validates the address again.
const email = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail address.')
  .regex(z.regexes.unicodeEmail, 'This doesn’t look like an e-mail address.');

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
