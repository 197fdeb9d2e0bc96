import { useController } from 'react-hook-form';
import { useDrawerPicker } from '../../../components/drawer-picker.js';
import { useSession } from '../../../store/hooks.js';
import { selectDrawer } from '../../../store/selectors.js';

/** The form's `placements`, each `{ drawerId, quantity, isCounted? }`, and their operations. */
export function usePlacementsField(form, isNewItem) {
  const { inventory } = useSession();
  const pickDrawer = useDrawerPicker();
  const {
    field: { value: placements, onChange },
  } = useController({ control: form.control, name: 'placements' });

  function updatePlacement(placement, fields) {
    onChange(
      placements.map(other =>
        other === placement ? { ...placement, ...fields } : other,
      ),
    );
  }

  function removePlacement(placement) {
    onChange(placements.filter(other => other !== placement));
  }

  // Categories belong to one owner, so the category does not carry over.
  function setOwner(ownerId) {
    if (ownerId !== form.getValues('ownerId')) {
      form.setValue('ownerId', ownerId);
      form.setValue('categoryId', null);
    }
  }

  /** Changes the drawer of `placement`, or adds a placement when it is null. */
  async function chooseDrawer(placement) {
    // A new item belongs to the owner of its first drawer.
    const canChangeOwner = isNewItem && placement && placements.length === 1;
    const destination = await pickDrawer({
      title: 'Choose a drawer',
      ownerId: canChangeOwner ? undefined : form.getValues('ownerId'),
      initialOrganizerId: selectDrawer(inventory, placements[0].drawerId)
        ?.organizerId,
      excludedDrawerIds: placements.map(({ drawerId }) => drawerId),
    });
    if (!destination) {
      return;
    }
    const { drawerId, ownerId } = destination;
    setOwner(ownerId);
    if (placement) {
      updatePlacement(placement, { drawerId });
    } else {
      onChange([...placements, { drawerId, quantity: 1 }]);
    }
  }

  return { placements, updatePlacement, removePlacement, chooseDrawer };
}
