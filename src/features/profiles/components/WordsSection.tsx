import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { InputBox } from '@/components/fields/InputBox';
import {
  appendAvoidWords,
  MAX_AVOID_WORD_COUNT,
  MAX_AVOID_WORD_LENGTH,
} from '@/domain/profile/avoidWords';
import type { ProfileFormValues } from '@/domain/profile/profileForm';

import { AvoidListSection } from './AvoidListSection';
import { FormFieldError } from './FormFieldError';
import { RemovableChipList } from './RemovableChipList';
import { useListField } from '../hooks/useListField';
import { useTextInputProps } from '../hooks/useTextInputProps';

function WordInput(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue, trigger } = useFormContext<ProfileFormValues>();
  const inputProps = useTextInputProps('pendingWordsText');

  async function addPendingWords(): Promise<void> {
    if (await trigger('pendingWordsText')) {
      const { avoidWords, pendingWordsText } = getValues();
      setValue('avoidWords', appendAvoidWords(avoidWords, pendingWordsText), { shouldDirty: true });
      setValue('pendingWordsText', '', { shouldDirty: true });
    }
  }

  return (
    <InputBox
      {...inputProps}
      aria-label={t('profiles.words.label')}
      placeholder={t('profiles.words.placeholder')}
      autoCapitalize="none"
      enterKeyHint="done"
      onSubmitEditing={() => void addPendingWords()}
      boxStyle={styles.box}
      trailing={
        <Button
          label={t('profiles.words.add')}
          variant="text"
          size="small"
          isDisabled={inputProps.value === ''}
          onPress={() => void addPendingWords()}
        />
      }
    />
  );
}

export function WordsSection(): ReactElement {
  const { t } = useTranslation();
  const { items } = useListField('avoidWords');
  return (
    <AvoidListSection title={t('common.avoidWords')} listNames={['avoidWords']}>
      <RemovableChipList items={items} />
      <WordInput />
      <FormFieldError name="pendingWordsText" />
      <AppText variant="footnote" color="textSecondary">
        {t('profiles.words.hint', {
          maxWordCount: MAX_AVOID_WORD_COUNT,
          maxWordLength: MAX_AVOID_WORD_LENGTH,
        })}
      </AppText>
    </AvoidListSection>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 0 } });
