import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  INVITATION_CODE_LENGTH,
  normalizeInvitationCode,
} from '../../domain/credentials';
import { useAcceptInvitation } from '../../queries/auth';
import { useSession } from '../../queries/session';

export function UnknownAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: acceptInvitation } = useAcceptInvitation();
  const { signOut } = useSession();

  function validateCode(text: string): string | undefined {
    return normalizeInvitationCode(text).length === INVITATION_CODE_LENGTH
      ? undefined
      : t('auth.unknownAccount.codeLength', { length: INVITATION_CODE_LENGTH });
  }

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t('common.appName')}
          trailing={
            <Button
              compact
              label={t('auth.signOut')}
              variant="secondary"
              onPress={signOut}
            />
          }
        />
      }
      initialValues={{ code: '' }}
      guardsLeaving={false}
      submitLabel={t('auth.unknownAccount.submit')}
      onSubmit={({ code }) => acceptInvitation(normalizeInvitationCode(code))}
    >
      <EmptyState
        icon={Building}
        title={t('auth.unknownAccount.title')}
        message={t('auth.unknownAccount.message')}
      />
      <Card>
        <FormTextField
          required
          name="code"
          label={t('auth.unknownAccount.code')}
          hint={t('auth.unknownAccount.codeHint')}
          validate={validateCode}
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
