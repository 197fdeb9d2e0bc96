import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '#domain/text';
import { CabinetMiniature } from '../../../canvas/cabinet-miniature.js';
import { Banner } from '../../../common/banner.js';
import { Card } from '../../../common/card.js';
import { IconTile } from '../../../common/icon-tile.js';
import { Row, SwitchRow } from '../../../common/row.js';
import { SIZES } from '../../../common/theme.js';
import { useSessionState } from '../../../store/hooks.js';
import { quoteValue, truncateEnd } from '../text-limits.js';
import { QuestionCard } from './question-card.js';

const THUMBNAIL_SIZE = SIZES.touchTarget;
const MAX_NAME_LIST_LENGTH = 80;
const COLLAPSED_ORGANIZER_COUNT = 3;

const QUANTITY_MODE_OPTIONS = [
  {
    key: 'replace',
    title: 'Replace my quantities',
    subtitle: 'The file is a count of what I have',
  },
  {
    key: 'add',
    title: 'Add to my quantities',
    subtitle: 'The file is a new order',
  },
];

function formatNames(names) {
  return truncateEnd(names.join(', '), MAX_NAME_LIST_LENGTH);
}

function OrganizerLimitBanner({ names, isOwn }) {
  const navigation = useNavigation();
  const canUpgrade = useSessionState(state => state.plan !== 'pro') && isOwn;
  const cause = isOwn
    ? 'Your plan has no room for'
    : 'Only the owner can create';
  return (
    <Banner
      isInset
      tone="warning"
      message={`${cause} ${formatCount(names.length, 'more organizer')}: ${formatNames(names)}. Those rows go to Unsorted.`}
      action={
        canUpgrade && {
          label: 'See plans',
          onPress: () => navigation.navigate('Plans'),
        }
      }
    />
  );
}

function AdditionsCard({ plan: { newOrganizers, categoryWrites } }) {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ORGANIZER_COUNT);
  const hiddenCount = newOrganizers.length - visibleCount;
  if (newOrganizers.length + categoryWrites.length === 0) {
    return null;
  }
  return (
    <Card>
      {newOrganizers.slice(0, visibleCount).map(organizer => (
        <Row
          key={organizer.id}
          title={organizer.name}
          subtitle={`New organizer · ${organizer.rowCount} × ${organizer.colCount}`}
          leading={
            <CabinetMiniature
              layout={organizer}
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
            />
          }
        />
      ))}
      {hiddenCount > 0 && (
        <Row
          tone="primary"
          icon="chevron-down"
          title={formatCount(hiddenCount, 'more new organizer')}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
      {categoryWrites.length > 0 && (
        <Row
          title={formatCount(categoryWrites.length, 'category', 'categories')}
          subtitle={formatNames(categoryWrites.map(({ name }) => name))}
          leading={<IconTile icon="tag-plus-outline" size={THUMBNAIL_SIZE} />}
        />
      )}
    </Card>
  );
}

function RowSwitchesCard({ plan, draft: { choices, updateChoices } }) {
  const { unknownDrawerRowCount, idConflict } = plan;
  if (unknownDrawerRowCount === 0 && !idConflict) {
    return null;
  }
  return (
    <Card>
      {unknownDrawerRowCount > 0 && (
        <SwitchRow
          title="Send unknown drawers to Unsorted"
          subtitle={`Instead of skipping ${formatCount(unknownDrawerRowCount, 'row')}`}
          value={choices.shouldKeepUnknownDrawers}
          onValueChange={shouldKeepUnknownDrawers =>
            updateChoices({ shouldKeepUnknownDrawers })
          }
        />
      )}
      {idConflict && (
        <SwitchRow
          title="Same ID means same item"
          subtitle={`Renames ${formatCount(idConflict.groups.length, 'item')}, such as ${quoteValue(idConflict.oldName)} to ${quoteValue(idConflict.newName)}`}
          value={idConflict.shouldTrustIds}
          onValueChange={shouldTrustIds => updateChoices({ shouldTrustIds })}
        />
      )}
    </Card>
  );
}

/** What the import creates besides items, and the choices that depend on the plan. */
export function PreviewOptions({ plan, draft }) {
  return (
    <>
      {plan.omittedOrganizerNames.length > 0 && (
        <OrganizerLimitBanner
          names={plan.omittedOrganizerNames}
          isOwn={draft.destination.isOwn}
        />
      )}
      {plan.matchCount > 0 && (
        <QuestionCard
          question="Replace or add?"
          detail={`The file has ${formatCount(plan.matchCount, 'item')} that you already have.`}
          options={QUANTITY_MODE_OPTIONS}
          selectedKey={plan.quantityMode}
          onSelect={quantityMode => draft.updateChoices({ quantityMode })}
        />
      )}
      <AdditionsCard plan={plan} />
      <RowSwitchesCard plan={plan} draft={draft} />
    </>
  );
}
