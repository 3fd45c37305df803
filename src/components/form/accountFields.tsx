import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../api/constraints.generated';
import {
  isPasswordTooLong,
  isValidEmail,
  MAX_PASSWORD_BYTES,
} from '../../domain/credentials';
import { sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FormTextField } from './FormTextField';

const FULL_WIDTH_CHARACTER_BYTES = 3;

type Overrides = Pick<
  ComponentProps<typeof FormTextField>,
  'hint' | 'autoComplete'
>;

export function DisplayNameField(overrides: Overrides): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      required
      name="displayName"
      label={t('auth.field.displayName')}
      placeholder={t('auth.field.displayNamePlaceholder')}
      limits={LIMITS.SignUpInput.displayName}
      autoCapitalize="words"
      {...overrides}
    />
  );
}

export function EmailField(overrides: Overrides): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      required
      name="email"
      label={t('auth.field.email')}
      placeholder={t('auth.field.emailPlaceholder')}
      limits={LIMITS.SignUpInput.email}
      validate={text =>
        isValidEmail(text) ? undefined : t('auth.field.invalidEmail')
      }
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...overrides}
    />
  );
}

interface PasswordFieldProps {
  label: string;
  /** Whether the user is choosing a password, not recalling one. */
  isNew?: boolean;
}

/** The last field of its form: the return key submits. */
export function PasswordField({
  label,
  isNew = false,
}: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm();
  const [isVisible, setIsVisible] = useState(false);
  const { minLength } = LIMITS[isNew ? 'SignUpInput' : 'SignInInput'].password;
  const tooLongMessage = t('auth.field.passwordTooLong', {
    halfWidthLimit: MAX_PASSWORD_BYTES,
    fullWidthLimit: MAX_PASSWORD_BYTES / FULL_WIDTH_CHARACTER_BYTES,
  });
  return (
    <FormTextField
      required
      name="password"
      label={label}
      hint={isNew ? t('auth.field.passwordHint', { minLength }) : undefined}
      limits={{ minLength }}
      validate={text => (isPasswordTooLong(text) ? tooLongMessage : undefined)}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={`minlength: ${minLength}; maxlength: ${MAX_PASSWORD_BYTES};`}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={() => form.submit()}
      trailing={
        <Touchable
          aria-label={t(
            isVisible ? 'auth.field.hidePassword' : 'auth.field.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon source={isVisible ? EyeOff : Eye} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
  },
});
