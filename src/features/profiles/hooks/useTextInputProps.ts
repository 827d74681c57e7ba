import { useController, useFormContext } from 'react-hook-form';

import type { InputBoxProps } from '@/components/fields/InputBox';
import type { ProfileFormValues } from '@/domain/profile/profileForm';

type TextFieldName = 'name' | 'weightText' | 'pendingWordsText';

/** Binds an input to the profile form. An error appears on blur or save, and goes at the next edit. */
export function useTextInputProps(name: TextFieldName): InputBoxProps {
  const { clearErrors } = useFormContext<ProfileFormValues>();
  const { field, fieldState } = useController<ProfileFormValues, TextFieldName>({ name });
  const { ref, value, onBlur, onChange } = field;
  const isInvalid = fieldState.invalid;

  function changeText(text: string): void {
    if (isInvalid) {
      clearErrors(name);
    }
    onChange(text);
  }

  return { ref, value, isInvalid, onBlur, onChangeText: changeText };
}
