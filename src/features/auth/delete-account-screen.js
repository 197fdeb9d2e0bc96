import { useState } from 'react';
import { formatCount } from '#domain/text';
import { Banner } from '../../common/banner.js';
import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { Row } from '../../common/row.js';
import { ScrollScreen } from '../../common/screen.js';
import { useServices } from '../../common/services-context.js';
import { useOverlays } from '../../common/use-overlays.js';
import {
  AuthFormError,
  AuthSubmitButton,
  useAuthForm,
} from '../../components/auth/auth-form.js';
import { PasswordField } from '../../components/auth/credential-fields.js';
import { passwordFormSchema } from '../../components/auth/credential-schemas.js';
import { StepIntro } from '../../components/auth/step-intro.js';
import { showOpenFailure } from '../../components/legal-links.js';
import { useAuthState } from '../../store/auth/auth-context.js';
import { getErrorMessage } from '../../store/error-messages.js';
import {
  useInventory,
  useSession,
  useSessionState,
} from '../../store/hooks.js';
import {
  selectItemIds,
  selectOwnedOrganizers,
  selectRecord,
} from '../../store/selectors.js';
import { useServerMutation } from '../../store/server-hooks.js';

function describeOwnedRecords(inventory, userId) {
  const organizerCount = selectOwnedOrganizers(inventory).length;
  const itemCount = selectItemIds(inventory).filter(
    id => selectRecord(inventory, 'items', id).ownerId === userId,
  ).length;
  return `${formatCount(organizerCount, 'organizer')} and ${formatCount(itemCount, 'item')}`;
}

export function DeleteAccountScreen({ navigation }) {
  const { userId } = useSession();
  const recordSummary = useInventory(describeOwnedRecords, userId);
  const confirmPassword = useAuthState(state => state.confirmPassword);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const { form, submitForm } = useAuthForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    // With two-factor on, SignInGate then covers this screen until a code is entered.
    async onSubmit({ password }) {
      await confirmPassword(password);
      setIsConfirmed(true);
    },
  });

  return (
    <ScrollScreen
      title="Delete account"
      footer={
        isConfirmed ? (
          <DeleteButton recordSummary={recordSummary} />
        ) : (
          <AuthSubmitButton
            form={form}
            label="Continue"
            variant="secondary"
            onPress={submitForm}
          />
        )
      }
    >
      <StepIntro
        icon="account-remove-outline"
        heading="This can’t be undone"
        message={`Your ${recordSummary} will be deleted, with their photos and history. Your shares end and you leave your household. Other members keep their own organizers.`}
      />
      <Card>
        <Row
          icon="export-variant"
          title="Export first"
          subtitle="Keep a copy of your inventory"
          hasChevron
          onPress={() => navigation.navigate('Export', {})}
        />
        <SubscriptionRow />
      </Card>
      <AuthFormError form={form} />
      {isConfirmed ? (
        <Banner
          isInset
          tone="success"
          icon="check-circle-outline"
          message="Confirmed. One last step is left."
        />
      ) : (
        <PasswordField
          form={form}
          hint="Confirms that it’s you."
          onSubmit={submitForm}
        />
      )}
    </ScrollScreen>
  );
}

function SubscriptionRow() {
  const { billing } = useServices();
  const isSubscriber = useSessionState(
    state => state.entitlement?.source === 'purchase',
  );
  return (
    <Row
      icon="credit-card-outline"
      title={isSubscriber ? 'Cancel your subscription' : 'Have a subscription?'}
      subtitle="Your app store keeps billing until you cancel there"
      hasChevron
      onPress={() => billing.openSubscriptionSettings().catch(showOpenFailure)}
    />
  );
}

function DeleteButton({ recordSummary }) {
  const deleteAccount = useAuthState(state => state.deleteAccount);
  const { showConfirmation, showMessage } = useOverlays();
  const deletion = useServerMutation({
    mutationFn: deleteAccount,
    onError: error =>
      showMessage({
        title: 'Deleting didn’t finish',
        message: getErrorMessage(error),
      }),
  });

  async function confirmDeletion() {
    const isAccepted = await showConfirmation({
      title: 'Delete your account?',
      message: `Your account, ${recordSummary} will be gone for good.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isAccepted) {
      deletion.mutate();
    }
  }

  return (
    <Button
      variant="danger"
      label="Delete my account"
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
