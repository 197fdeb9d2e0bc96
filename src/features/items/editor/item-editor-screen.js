import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../common/banner.js';
import { Button, ButtonRow } from '../../../common/button.js';
import { showNotice } from '../../../common/notices.js';
import { ScrollScreen } from '../../../common/screen.js';
import { UnavailableScreen } from '../../../common/unavailable-screen.js';
import { useDiscardGuard } from '../../../common/use-discard-guard.js';
import { useIsImportingPhotos } from '../../../components/photos/use-photo-import.js';
import { useInventory, useSession } from '../../../store/hooks.js';
import { selectDrawer, selectItem } from '../../../store/selectors.js';
import { OptionalFields } from './optional-fields.js';
import { AlertFields, CaptureSection, IdentityFields } from './item-fields.js';
import { PlacementsSection } from './placements-section.js';
import { saveItem } from './save-item.js';
import { useItemForm } from './use-item-form.js';

export function ItemEditorScreen({ route: { params = {} } }) {
  const item = useInventory(selectItem, params.itemId ?? params.sourceItemId);
  const drawer = useInventory(selectDrawer, params.drawerId);
  const [resetCount, setResetCount] = useState(0);

  if (params.itemId && !item) {
    return (
      <UnavailableScreen
        title="Edit item"
        heading="This item is not available"
      />
    );
  }
  if ((item ?? drawer)?.role === 'guest') {
    return (
      <UnavailableScreen
        title="Item"
        heading="View only"
        message="Only the owner’s household can change what is in this organizer."
      />
    );
  }
  return (
    <ItemEditor
      key={JSON.stringify([params, resetCount])}
      params={params}
      onReset={() => setResetCount(resetCount + 1)}
    />
  );
}

function ItemEditor({ params, onReset }) {
  const { itemId } = params;
  const navigation = useNavigation();
  const session = useSession();
  const isImportingPhotos = useIsImportingPhotos();
  const { form, baseValues, hasDraft, isRestored, removeDraft } =
    useItemForm(params);
  // A `name` parameter is text that the user typed on the previous screen.
  const allowExit = useDiscardGuard(hasDraft || Boolean(params.name), {
    onDiscard: removeDraft,
  });

  function createSaveHandler(onSaved) {
    return form.handleSubmit(values => {
      // A second press can arrive while the screen closes.
      if (
        navigation.isFocused() &&
        !saveItem(session, { itemId, baseValues, values }).refusal
      ) {
        removeDraft();
        allowExit();
        showNotice({ message: `Saved ${values.name.trim()}` });
        onSaved(values);
      }
    }, showValidationNotice);
  }

  function openNextItem({ placements, categoryId }) {
    navigation.replace('ItemEditor', {
      drawerId: placements[0].drawerId,
      categoryId,
    });
  }

  function resetForm() {
    removeDraft();
    onReset();
  }

  return (
    <ScrollScreen
      title={itemId ? 'Edit item' : 'New item'}
      subtitle={hasDraft && 'Draft saved'}
      leading="cancel"
      footer={
        <ButtonRow>
          {!itemId && (
            <Button
              label="Save, add next"
              variant="secondary"
              isDisabled={isImportingPhotos}
              onPress={createSaveHandler(openNextItem)}
            />
          )}
          <Button
            label="Save"
            isDisabled={isImportingPhotos}
            onPress={createSaveHandler(() => navigation.goBack())}
          />
        </ButtonRow>
      }
    >
      {isRestored && (
        <Banner
          isInset
          icon="history"
          message="Your unsaved draft is back."
          action={{ label: 'Start over', onPress: resetForm }}
        />
      )}
      <CaptureSection
        form={form}
        itemId={itemId}
        shouldLookUpBarcode={Boolean(params.barcode) && !isRestored}
      />
      <IdentityFields
        form={form}
        shouldFocusName={!itemId && !isRestored && !params.barcode}
      />
      <PlacementsSection form={form} isNewItem={!itemId} />
      <AlertFields form={form} />
      <OptionalFields form={form} />
    </ScrollScreen>
  );
}

// The form scrolls to an invalid text field by focusing it, but a custom date cannot take focus.
function showValidationNotice(errors) {
  if (errors.customFields) {
    showNotice({ message: 'Check the custom fields.' });
  }
}
