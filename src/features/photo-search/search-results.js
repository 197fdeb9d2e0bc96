import { Image, StyleSheet } from 'react-native';

import { formatCount } from '#domain/text';
import { Card } from '../../common/card.js';
import { Row } from '../../common/row.js';
import { ScrollBody } from '../../common/screen.js';
import { SectionCaption } from '../../common/section-caption.js';
import { EmptyState, ErrorState, LoadingState } from '../../common/states.js';
import { RADIUS } from '../../common/theme.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { MatchCard } from './match-card.js';
import { useTextSearchAction } from './use-text-search-action.js';

function Matches({ search }) {
  const textSearchAction = useTextSearchAction();

  if (search.isPending) {
    return <LoadingState message="Looking through your drawers…" />;
  }
  if (search.isError) {
    return (
      <ErrorState
        title="The search didn’t finish"
        message={getErrorMessage(search.error)}
        action={{
          label: 'Try again',
          variant: 'secondary',
          onPress: () => search.mutate(search.variables),
        }}
      />
    );
  }
  const { matches } = search.data;
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title="No match; try text search"
        message="Only items that have a photo can be found this way."
        action={textSearchAction}
      />
    );
  }
  return (
    <>
      <SectionCaption title={formatCount(matches.length, 'match', 'matches')} />
      {matches.map(match => (
        <MatchCard key={match.itemId} {...match} />
      ))}
    </>
  );
}

export function SearchResults({ search }) {
  return (
    <ScrollBody>
      <Card>
        <Row
          leading={
            <Image source={{ uri: search.variables }} style={styles.image} />
          }
          title="Your photo"
          subtitle={search.data && `Looks like: ${search.data.kind}`}
        />
      </Card>
      <Matches search={search} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  image: { width: 72, height: 72, borderRadius: RADIUS.tile },
});
