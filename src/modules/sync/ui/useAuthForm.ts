import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { ApiError } from '@/lib/api/client';
import { useAppData } from '@/state/store';

import { signIn, type Account, type ProgressChoice } from '../account';
import { postAuthentication, postPasswordReset } from '../api';
import type { NoticeProps } from './Notice';
import { describeRequestError } from './syncTexts';
import { authFormSchemas, type AuthFormValues, type AuthMode } from '../data/authForm';
import { isDifferentUser } from '../logic/session';

/** The state of the one form that signs in, signs up and requests a password reset. */
export function useAuthForm(initialNotice: NoticeProps | undefined) {
  const { secureStore } = useAdapters();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const [notice, setNotice] = useState(initialNotice);
  /** An authenticated account that waits for the learner's `ProgressChoice`. */
  const [pendingAccount, setPendingAccount] = useState<Account>();
  const { control, handleSubmit, clearErrors, setError, setFocus, formState } =
    useForm<AuthFormValues>({
      resolver: zodResolver(authFormSchemas[mode]),
      defaultValues: { email: useAppData.getState().sync.email ?? '', password: '' },
    });

  function showError(error: unknown): void {
    const message = describeRequestError(error);
    const field = error instanceof ApiError ? error.body?.field : undefined;
    if (field) setError(field, { message }, { shouldFocus: true });
    else setNotice({ tone: 'red', message });
  }

  function changeMode(nextMode: AuthMode): void {
    setMode(nextMode);
    setNotice(undefined);
    clearErrors();
  }

  async function sendValues({ email, password }: AuthFormValues): Promise<void> {
    Keyboard.dismiss();
    setNotice(undefined);
    if (mode === 'resetPassword') {
      await postPasswordReset(email);
      setMode('signIn');
      const message = `If ${email} has a profile, a link to choose a new password is on its way.`;
      return setNotice({ tone: 'green', message });
    }
    const path = mode === 'signUp' ? '/auth/signup' : '/auth/login';
    const account = { ...(await postAuthentication(path, { email, password })), email };
    if (isDifferentUser(useAppData.getState(), account.userId)) setPendingAccount(account);
    else await signIn(secureStore, account, 'merge');
  }

  function submitForm(): void {
    if (!formState.isSubmitting) handleSubmit(sendValues)().catch(showError);
  }

  /** Without a `choice`, the learner stays signed out. */
  function resolvePendingAccount(choice?: ProgressChoice): void {
    setPendingAccount(undefined);
    if (pendingAccount && choice) signIn(secureStore, pendingAccount, choice).catch(showError);
    else changeMode('signIn');
  }

  return {
    mode,
    notice,
    control,
    pendingAccount,
    isSubmitting: formState.isSubmitting,
    changeMode,
    focusPassword: () => setFocus('password'),
    submitForm,
    resolvePendingAccount,
  };
}
