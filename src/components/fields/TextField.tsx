import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends InputBoxProps {
  label: string;
  unit?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  unit,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="labelBold">{label}</AppText>
      <InputBox
        aria-label={label}
        isInvalid={errorMessage !== undefined}
        trailing={unit !== undefined && <AppText color="textSecondary">{unit}</AppText>}
        {...inputProps}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
