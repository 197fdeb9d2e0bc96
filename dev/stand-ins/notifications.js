import { createEmitter } from '../emitter.js';
import { createDomElement } from './dom.js';
import { getPermission, requestPermission } from './permissions.js';

const BANNER_DURATION_MS = 5000;
const BANNER_STYLE = `position: fixed; top: 4px; left: 50%; translate: -50%;
  max-width: 300px; padding: 4px 12px; border: 0; border-radius: 12px;
  box-shadow: 0 2px 12px #0006; background: white; color: black;
  font: 13px system-ui; white-space: pre; overflow: hidden; text-overflow: ellipsis`;

/** Shows immediate notifications as banners. Scheduled ones are only listed. */
export function createNotifications() {
  const presses = createEmitter();
  const scheduledById = new Map();

  async function showBanner({ title, body, data = {} }) {
    const banner = createDomElement('button', { style: BANNER_STYLE }, [
      `${title}\n${body}`,
    ]);
    banner.addEventListener('click', () => {
      banner.remove();
      presses.emit(data);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  return {
    getPermission: async () => getPermission('notifications'),
    requestPermission: () => requestPermission('notifications'),
    show: showBanner,
    async schedule(notification) {
      scheduledById.set(notification.id, notification);
    },
    listScheduled: async () => [...scheduledById.values()],
    async cancel(id) {
      scheduledById.delete(id);
    },
    cancelAll: async () => scheduledById.clear(),
    subscribeToPresses: presses.subscribe,
  };
}
