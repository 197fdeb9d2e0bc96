/** Applies `fields` at once. The sync loop writes them to the user's document. */
export function updatePreferences(session, fields) {
  const { pendingPreferences } = session.store.getState();
  session.localData.state.updateAccount({
    pendingPreferences: { ...pendingPreferences, ...fields },
  });
  session.sync.requestSync();
  return {};
}
