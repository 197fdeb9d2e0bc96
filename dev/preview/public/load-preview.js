const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web';
const MAX_PHONE_WIDTH = 500;

const rootElement = document.getElementById('root');

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

// An iframe gives the app a phone-sized window, which is what useWindowDimensions measures.
function showPhoneFrame() {
  rootElement.append(
    createElement('iframe', {
      className: 'phone-frame',
      src: location.href,
      title: 'Drawerdex',
    }),
  );
}

async function showBundleError() {
  const response = await fetch(BUNDLE_PATH);
  const { message } = await response.json();
  console.error(message);
  rootElement.append(createElement('pre', { textContent: message }));
}

function loadBundle() {
  document.head.append(
    createElement('script', { src: BUNDLE_PATH, onerror: showBundleError }),
  );
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  showPhoneFrame();
} else {
  loadBundle();
}
