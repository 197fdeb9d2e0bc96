import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { ErrorBanner } from '../../common/banner.js';
import { Button } from '../../common/button.js';
import { toAuthFormError } from './auth-errors.js';

/** A form that stores a rejection of `onSubmit` as its root error. */
export function useAuthForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting } = form.formState;

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', toAuthFormError(error));
    }
  }

  function submitForm() {
    if (!isSubmitting) {
      form.handleSubmit(submitValues)();
    }
  }

  return { form, submitForm };
}

export function AuthFormError({ form }) {
  const { errors } = useFormState({ control: form.control });
  if (!errors.root) {
    return null;
  }
  return <ErrorBanner message={errors.root.message} />;
}

export function AuthSubmitButton({ form, label, ...buttonProps }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      label={errors.root?.type === 'failure' ? 'Try again' : label}
      isLoading={isSubmitting}
      {...buttonProps}
    />
  );
}
