import { Button } from '../../common/button.js';
import { showNotice } from '../../common/notices.js';
import { useServices } from '../../common/services-context.js';
import { getReplacementUrl } from './retailers.js';
import { useRetailer } from './use-retailer.js';

export function FindReplacementButton({ item, ...buttonProps }) {
  const { links } = useServices();
  const { retailer } = useRetailer();

  async function openSearch() {
    try {
      await links.openUrl(getReplacementUrl(retailer, item));
    } catch {
      showNotice({
        message: `Couldn’t open ${retailer.name} in a browser.`,
        tone: 'danger',
      });
    }
  }

  return (
    <Button
      label="Find replacement"
      icon="open-in-new"
      accessibilityHint={`Searches ${retailer.name}`}
      onPress={openSearch}
      {...buttonProps}
    />
  );
}
