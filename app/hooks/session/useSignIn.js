import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { codeSignInForm, passwordSignInForm } from '../../../rules/signInForms.js';
import { useSignInOptions } from '../../queries/server';
import { signInWithPassword, signInWithCode, requestMailedCode } from '../../services/api/signIn';
import { useForm } from '../common/useForm';
import { useEnterSession } from './useSession';

export function useSignIn({ method, setMethod }) {
  const enterSession = useEnterSession();
  const endedBecause = useSelector((state) => state.session.endedBecause);
  const [mailedTo, setMailedTo] = useState(null);
  const byCode = method === 'code';

  const form = useForm({
    initialValues: { email: '', password: '', code: '' },
    schema: byCode ? codeSignInForm : passwordSignInForm,
    onSubmit: async ({ email, password, code }) =>
      enterSession(
        await (byCode ? signInWithCode({ email, code }) : signInWithPassword({ email, password })),
      ),
  });

  const options = useSignInOptions(byCode);
  const mail = useMutation({ mutationFn: requestMailedCode, onSuccess: (_, email) => setMailedTo(email) });

  return {
    form,
    byCode,
    endedBecause: form.submitCount === 0 ? endedBecause : null,
    canMail: byCode && Boolean(options.data?.mailedCodes),
    mailing: mail.isPending,
    mailError: mail.error,
    mailedTo,
    async mailCode() {
      const errors = await form.setFieldTouched('email', true);
      setMailedTo(null);
      if (!errors?.email) mail.mutate(form.values.email.trim());
    },
    switchMethod() {
      setMethod(byCode ? 'password' : 'code');
      form.restart({ ...form.initialValues, email: form.values.email });
    },
  };
}
