const DRAWER_URL_PATTERN = /^https:\/\/([^/]+)\/d\/([a-z0-9-]+)\/?(?:[?#].*)?$/;

/** Upper case fits a QR code's alphanumeric mode, which makes the code smaller. */
export function createDrawerUrl(linkHost, qrCode) {
  return `https://${linkHost}/d/${qrCode.toUpperCase()}`;
}

/** Returns the `qrCode` in `url`, or null when it is not a drawer link. */
export function parseDrawerUrl(linkHost, url) {
  const match = DRAWER_URL_PATTERN.exec(url.trim().toLowerCase());
  return match?.[1] === linkHost.toLowerCase() ? match[2] : null;
}
