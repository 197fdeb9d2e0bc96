export function createFakeMailer() {
  const messages = [];

  return {
    messages,
    async sendMail(message) {
      messages.push(message);
    },
  };
}
