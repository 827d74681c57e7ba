import type { PropsWithChildren, ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/fields/TextField';
import type { ProfileFormValues } from '@/domain/profile/profileForm';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { FormFieldError } from './FormFieldError';
import { useTextInputProps } from '../hooks/useTextInputProps';

function NameField({ isSelf }: { isSelf: boolean }): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<ProfileFormValues>();
  const inputProps = useTextInputProps('name');
  return (
    <TextField
      {...inputProps}
      label={t('profiles.fields.name')}
      placeholder={t(isSelf ? 'common.me' : 'profiles.fields.namePlaceholder')}
      autoCapitalize="words"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => setFocus('weightText')}
    />
  );
}

function WeightField(): ReactElement {
  const { t } = useTranslation();
  const inputProps = useTextInputProps('weightText');
  return (
    <TextField
      {...inputProps}
      label={t('profiles.fields.weight')}
      unit={t('profiles.fields.weightUnit')}
      inputMode="decimal"
      enterKeyHint="done"
      // The button above the iOS number pad is otherwise always in English.
      inputAccessoryViewButtonLabel={t('common.done')}
    />
  );
}

interface NameAndWeightFieldsProps extends PropsWithChildren {
  isSelf?: boolean;
}

/** Two columns with their errors at full width. The children are further fields of the group. */
export function NameAndWeightFields({
  isSelf = false,
  children,
}: NameAndWeightFieldsProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={styles.group}>
      <View style={styles.fieldsWithErrors}>
        <View style={[styles.group, !isStacked && styles.row]}>
          <View style={isStacked ? styles.fieldsWithErrors : styles.column}>
            <NameField isSelf={isSelf} />
            {isStacked && <FormFieldError name="name" />}
          </View>
          <View style={!isStacked && styles.column}>
            <WeightField />
          </View>
        </View>
        {!isStacked && <FormFieldError name="name" />}
        <FormFieldError name="weightText" />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  fieldsWithErrors: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
});
