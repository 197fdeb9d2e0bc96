import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { categoryFieldsSchema } from '#domain/schemas';
import { normalizeName } from '#domain/text';
import { Button, ButtonRow } from '../../../common/button.js';
import { ColorPicker } from '../../../common/color-picker.js';
import { IconTile } from '../../../common/icon-tile.js';
import { Sheet } from '../../../common/sheet.js';
import { FormTextField } from '../../../common/text-field.js';
import { useDismissGuard } from '../../../common/use-discard-guard.js';
import { showResultNotice } from '../../../components/item-actions/result-notice.js';
import {
  createCategory,
  deleteCategory,
  updateCategory,
} from '../../../store/actions/categories.js';
import {
  useInventory,
  useLocalValue,
  useSession,
} from '../../../store/hooks.js';
import { selectCategories } from '../../../store/selectors.js';
import { IconPicker } from './icon-picker.js';

const NEW_CATEGORY = { name: '', color: '#5596E0', icon: 'tag' };

function createFormSchema(otherCategories) {
  const usedNames = otherCategories.map(({ name }) => normalizeName(name));
  return categoryFieldsSchema.refine(
    ({ name }) => !usedNames.includes(normalizeName(name)),
    { path: ['name'], error: 'Another category already has this name.' },
  );
}

/** Edits `category`, or creates one for `ownerId` without it and closes with the new id. */
export function CategoryEditor({ ownerId, category, onClose }) {
  const session = useSession();
  const [recentColors, setRecentColors] = useLocalValue('recentColors', []);
  const otherCategories = useInventory(selectCategories, ownerId).filter(
    ({ id }) => id !== category?.id,
  );
  const form = useForm({
    defaultValues: pick(category ?? NEW_CATEGORY, Object.keys(NEW_CATEGORY)),
    resolver: zodResolver(createFormSchema(otherCategories)),
  });
  const [color, icon] = form.watch(['color', 'icon']);
  const requestDismissal = useDismissGuard(form.formState.isDirty, onClose);

  const submitForm = form.handleSubmit(fields => {
    const result = category
      ? updateCategory(
          session,
          category.id,
          pickBy(fields, (value, name) => value !== category[name]),
        )
      : createCategory(session, { ownerId, fields });
    if (!result.refusal) {
      onClose(result.categoryId);
    }
  });

  function handleDelete() {
    showResultNotice(
      deleteCategory(session, category.id),
      `Deleted ${category.name}. Its items are kept.`,
    );
    onClose();
  }

  return (
    <Sheet
      title={category ? 'Edit category' : 'New category'}
      leading={<IconTile icon={icon} color={color} size={44} />}
      onClose={requestDismissal}
      footer={
        <ButtonRow>
          {category && (
            <Button label="Delete" variant="danger" onPress={handleDelete} />
          )}
          <Button label="Save" onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormTextField
        form={form}
        name="name"
        label="Category name"
        autoFocus={!category}
      />
      <ColorPicker
        value={color}
        onChange={value => form.setValue('color', value, { shouldDirty: true })}
        recentColors={recentColors}
        onRecentColorsChange={setRecentColors}
      />
      <IconPicker
        value={icon}
        onChange={value => form.setValue('icon', value, { shouldDirty: true })}
      />
    </Sheet>
  );
}
