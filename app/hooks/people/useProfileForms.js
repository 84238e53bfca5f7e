import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { contactForm } from '../../../rules/employeeForm.js';
import { newPasswordForm, passwordSignInForm } from '../../../rules/signInForms.js';
import { profileUpdated } from '../../redux/sessionSlice';
import { changeContact, setPassword } from '../../services/api/profile';
import { changesBetween } from '../../utils/changes';
import { flashNotice } from '../../utils/toast';
import { useEmployee } from '../common/useEmployee';
import { useScreenForm } from '../common/useScreenForm';

const passwordChangeForm = newPasswordForm.shape({ currentPassword: passwordSignInForm.fields.password });

/** A screen's form whose `save` gives the changed profile. */
function useProfileForm({ save, savedText, ...options }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useScreenForm({
    ...options,
    async onSubmit(fields) {
      dispatch(profileUpdated(await save(fields)));
      flashNotice({ title: t(savedText) });
      navigation.goBack();
    },
  });
}

export function useContactForm() {
  const { phone, emergencyContact } = useEmployee();
  const [initialValues] = useState({ phone, emergencyContact });
  return useProfileForm({
    initialValues,
    schema: contactForm,
    save: (fields) => changeContact(changesBetween(initialValues, fields)),
    savedText: 'profile.contact.saved',
  });
}

/** A session just opened by a code needs no current password, but that can lapse while the form is open. */
export function usePasswordForm() {
  const { needsCurrentPassword } = useEmployee();
  const [asksCurrent, setAsksCurrent] = useState(needsCurrentPassword !== false);

  async function save(passwords) {
    try {
      return (await setPassword(passwords)).data;
    } catch (error) {
      if (error.fields?.currentPassword) setAsksCurrent(true);
      throw error;
    }
  }

  const form = useProfileForm({
    initialValues: { currentPassword: '', password: '' },
    schema: asksCurrent ? passwordChangeForm : newPasswordForm,
    save,
    savedText: 'auth.password.saved',
  });
  return { form, asksCurrent };
}
