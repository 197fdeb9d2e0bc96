import { formatCount } from '#domain/text';
import { organizerFieldsSchema } from '#domain/schemas';
import { CabinetMiniature } from '../../../canvas/cabinet-miniature.js';
import { Button } from '../../../common/button.js';
import { formatDate } from '../../../common/formatting.js';
import { IconTile } from '../../../common/icon-tile.js';
import { Row } from '../../../common/row.js';
import { ScrollScreen } from '../../../common/screen.js';
import { SIZES } from '../../../common/theme.js';
import { useOverlays } from '../../../common/use-overlays.js';
import { useSession, useSessionState } from '../../../store/hooks.js';
import { quoteValue } from '../text-limits.js';
import { getColumnTitle } from './field-options.js';
import { NEW_ORGANIZER, NO_ORGANIZER } from './organizer-question.js';
import { QuestionCard } from './question-card.js';

const THUMBNAIL_SIZE = SIZES.touchTarget;

const CONVENTION_DESCRIPTIONS = {
  'month-first': 'The month comes first',
  'day-first': 'The day comes first',
  '.': 'Numbers are written like 1,234.5',
  ',': 'Numbers are written like 1.234,5',
};

function ValueQuestion({ question, answer, onAnswer }) {
  const { kind, text, column, readings } = question;
  return (
    <QuestionCard
      question={`What does ${quoteValue(text)} mean?`}
      detail={`Your answer applies to the whole column ${quoteValue(getColumnTitle(column))}.`}
      options={readings.map(({ convention, value }) => ({
        key: convention,
        title: kind === 'date' ? formatDate(value) : String(value),
        subtitle: CONVENTION_DESCRIPTIONS[convention],
      }))}
      selectedKey={answer}
      onSelect={onAnswer}
    />
  );
}

function OwnerQuestion({ draft }) {
  const { userId } = useSession();
  const displayNames = useSessionState(({ access }) => access.displayNames);
  return (
    <QuestionCard
      question="Whose organizers is this for?"
      detail="Items belong to the owner of the organizer that holds them."
      options={draft.ownerIds.map(ownerId => ({
        key: ownerId,
        title: ownerId === userId ? 'Mine' : `${displayNames[ownerId]}’s`,
      }))}
      selectedKey={draft.choices.ownerId}
      onSelect={ownerId => draft.updateChoices({ ownerId, organizerKey: null })}
    />
  );
}

function createStoredOrganizerOption(organizer) {
  return {
    key: organizer.id,
    title: organizer.name,
    subtitle: formatCount(organizer.drawers.length, 'drawer'),
    leading: (
      <CabinetMiniature
        layout={organizer}
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
      />
    ),
  };
}

function OrganizerQuestion({ draft }) {
  const { showPrompt } = useOverlays();
  const { destination, organizerQuestion, choices, updateChoices } = draft;
  const hasCapacity = destination.organizerCapacity > 0;

  async function renameNewOrganizer() {
    const newOrganizerName = await showPrompt({
      title: 'Name the new organizer',
      label: 'Name',
      initialValue: choices.newOrganizerName,
      schema: organizerFieldsSchema.shape.name,
    });
    if (newOrganizerName) {
      updateChoices({ newOrganizerName });
    }
  }

  const newOrganizerOption = {
    key: NEW_ORGANIZER,
    title: `Create ${quoteValue(choices.newOrganizerName)}`,
    subtitle: hasCapacity
      ? 'Sized to fit the drawers in the file'
      : 'Your plan has no room for another organizer',
    leading: <IconTile icon="plus" size={THUMBNAIL_SIZE} />,
    isDisabled: !hasCapacity,
  };
  const options = [
    ...(destination.isOwn ? [newOrganizerOption] : []),
    ...destination.organizers.map(createStoredOrganizerOption),
    {
      key: NO_ORGANIZER,
      title: 'None of these',
      subtitle: 'New items go to Unsorted',
      leading: <IconTile icon="tray-full" size={THUMBNAIL_SIZE} />,
    },
  ];
  return (
    <QuestionCard
      question="Which organizer has these drawers?"
      detail={`The file names drawers, such as ${quoteValue(organizerQuestion.drawerLabel)}, but no organizer.`}
      options={options}
      selectedKey={organizerQuestion.selectedKey}
      onSelect={organizerKey => updateChoices({ organizerKey })}
    >
      {organizerQuestion.selectedKey === NEW_ORGANIZER && (
        <Row
          tone="primary"
          icon="pencil-outline"
          title="Rename the new organizer"
          onPress={renameNewOrganizer}
        />
      )}
    </QuestionCard>
  );
}

export function QuestionsStep({ draft, onContinue, ...screenProps }) {
  const { source, organizerQuestion, choices, updateChoices } = draft;
  const { answers } = choices;
  const isComplete =
    source.questions.every(({ column }) => answers[column.index]) &&
    (!organizerQuestion || Boolean(organizerQuestion.selectedKey));
  return (
    <ScrollScreen
      title="A few questions"
      {...screenProps}
      footer={
        <Button
          label="Continue"
          isDisabled={!isComplete}
          onPress={onContinue}
        />
      }
    >
      {source.questions.map(question => (
        <ValueQuestion
          key={question.column.index}
          question={question}
          answer={answers[question.column.index]}
          onAnswer={answer =>
            updateChoices({
              answers: { ...answers, [question.column.index]: answer },
            })
          }
        />
      ))}
      {draft.ownerIds.length > 1 && <OwnerQuestion draft={draft} />}
      {organizerQuestion && <OrganizerQuestion draft={draft} />}
    </ScrollScreen>
  );
}
