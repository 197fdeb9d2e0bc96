import { OrganizerScreen } from './organizer-screen.js';

export const organizerRoutes = [
  { name: 'Organizer', getComponent: () => OrganizerScreen },
];
