export function createFirestoreMediaStore(firestore) {
  const files = firestore.collection('mediaFiles');

  return {
    async saveFile(key, bytes) {
      await files.doc(key).set({ bytes });
    },

    async readFile(key) {
      const snapshot = await files.doc(key).get();
      return snapshot.get('bytes') ?? null;
    },

    async removeFile(key) {
      await files.doc(key).delete();
    },
  };
}
