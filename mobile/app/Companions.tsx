import { ContactSheets } from '../components/contact/ContactSheets';
import { Tracking } from '../components/location/Tracking';
import { Alerts } from '../components/notifications/Alerts';

/** What runs beside the screens for as long as someone is signed in. */
export function Companions() {
  return (
    <>
      <ContactSheets />
      <Alerts />
      <Tracking />
    </>
  );
}
