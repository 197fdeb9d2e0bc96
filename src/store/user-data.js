import { clearUserStorage } from '../sync/user-storage.js';

const USER_REGISTRY_ID = 'stored-users';

/**
 * Erases everything that the device holds for users other than `currentUserId`,
 * which is undefined when signed out. A user stays registered until the erasure
 * completes, so the next launch finishes an interrupted one.
 */
export async function erasePreviousUserData(services, currentUserId) {
  const registry = services.openStorage(USER_REGISTRY_ID);
  const previousUserIds = registry
    .getAllKeys()
    .filter(id => id !== currentUserId);
  if (currentUserId) {
    registry.set(currentUserId, 'stored');
  }
  for (const userId of previousUserIds) {
    clearUserStorage(services, userId);
    await services.notifications.cancelAll();
    await services.files.openDirectory(userId).erase();
    registry.remove(userId);
  }
}
