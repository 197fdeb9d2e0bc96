import { HouseholdScreen } from './household-screen.js';
import { OrganizerSharesScreen } from './organizer-shares-screen.js';

export const sharingRoutes = [
  { name: 'Household', getComponent: () => HouseholdScreen },
  { name: 'OrganizerShares', getComponent: () => OrganizerSharesScreen },
];
