import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ITEM_PHOTO_COUNT } from '#domain/photos';
import { SPACING } from '../../common/theme.js';
import { TileButton } from '../../common/tile-button.js';
import { useOverlays } from '../../common/use-overlays.js';
import { BarcodeCard } from '../barcodes/barcode-card.js';
import { BarcodeOverlay } from '../barcodes/barcode-overlay.js';
import { useProductAutofill } from '../barcodes/use-product-autofill.js';
import { DraftPhotos } from './draft-photos.js';
import { NameSuggestion } from './name-suggestion.js';
import { IMAGE_SOURCES } from './use-image-source.js';
import { useIsImportingPhotos, usePhotoImport } from './use-photo-import.js';

// Imports and lookups finish later, so they update whatever the draft is by then.
function useDraftUpdate(values, onChange) {
  const draftRef = useRef(null);
  useLayoutEffect(() => {
    draftRef.current = { values, onChange };
    return () => {
      draftRef.current = null;
    };
  });

  return function updateDraft(getChangedValues) {
    const draft = draftRef.current;
    if (draft) {
      const changedValues = getChangedValues(draft.values);
      draft.values = { ...draft.values, ...changedValues };
      draft.onChange(changedValues);
    }
  };
}

/** Edits `values`, which are `{ name, brand, barcode, productSource, photoUrls }`, by camera. */
export function ItemCaptureSection({
  itemId,
  values,
  shouldLookUpBarcode = false,
  onChange,
}) {
  const { name, barcode, productSource, photoUrls } = values;
  const { showOverlay } = useOverlays();
  const importPhotos = usePhotoImport();
  const isImporting = useIsImportingPhotos();
  const updateDraft = useDraftUpdate(values, onChange);
  const lookup = useProductAutofill({
    initialBarcode: shouldLookUpBarcode && !name ? barcode : null,
    updateDraft,
  });
  const limit = MAX_ITEM_PHOTO_COUNT - photoUrls.length;

  function addPhoto(photoUrl) {
    updateDraft(draft => ({
      photoUrls: [...draft.photoUrls, photoUrl].slice(0, MAX_ITEM_PHOTO_COUNT),
    }));
  }

  async function scanBarcode() {
    const scannedBarcode = await showOverlay(BarcodeOverlay);
    if (scannedBarcode) {
      updateDraft(() => ({ barcode: scannedBarcode }));
      lookup.mutate(scannedBarcode);
    }
  }

  return (
    <>
      <View style={styles.tiles}>
        {IMAGE_SOURCES.map(({ id, label, icon }) => (
          <TileButton
            key={id}
            label={label}
            icon={icon}
            isDisabled={limit <= 0 || isImporting}
            onPress={() =>
              importPhotos({ sourceId: id, limit, onPhoto: addPhoto })
            }
          />
        ))}
        <TileButton label="Barcode" icon="barcode-scan" onPress={scanBarcode} />
      </View>
      <DraftPhotos
        photoUrls={photoUrls}
        isImporting={isImporting}
        onChange={newUrls => updateDraft(() => ({ photoUrls: newUrls }))}
      />
      {Boolean(barcode) && (
        <BarcodeCard
          barcode={barcode}
          source={productSource}
          itemId={itemId}
          lookup={lookup.variables === barcode ? lookup : null}
          onRemove={() => onChange({ barcode: null })}
        />
      )}
      {!name && photoUrls.length > 0 && (
        <NameSuggestion
          photoUrl={photoUrls[0]}
          onAccept={suggestedName => onChange({ name: suggestedName })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.md },
});
