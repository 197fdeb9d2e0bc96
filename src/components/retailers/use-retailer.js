import { useServices } from '../../common/services-context.js';
import { useLocalValue } from '../../store/hooks.js';
import { listRetailers } from './retailers.js';

export function useRetailer() {
  const { locale } = useServices();
  const [retailerId, setRetailerId] = useLocalValue('retailerId', null);
  const retailers = listRetailers(locale.getRegion());
  const retailer =
    retailers.find(({ id }) => id === retailerId) ?? retailers[0];
  return { retailer, retailers, setRetailerId };
}
