/** Collects `{ lineNumber, name, message }` about rows, and lists them by line. */
export function createMessageList(initialMessages = []) {
  const messages = [...initialMessages];
  return {
    addMessage: ({ lineNumber, name }, message) =>
      messages.push({ lineNumber, name, message }),
    listMessages: () =>
      messages.sort((left, right) => left.lineNumber - right.lineNumber),
  };
}
