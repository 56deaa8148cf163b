// Contact
import { ContactSheets } from '../components/contact/ContactSheets';

// Reminders, notifications and location
import { Tracking } from '../components/location/Tracking';
import { Alerts } from '../components/notifications/Alerts';

// Deals
import { BoardPreloader } from '../components/deals/DealBoard';

/** What runs beside the screens for as long as someone is signed in. */
export function Companions() {
  return (
    <>
      {/* Contact */}
      <ContactSheets />

      {/* Reminders, notifications and location */}
      <Alerts />
      <Tracking />

      {/* Deals */}
      <BoardPreloader />
    </>
  );
}
