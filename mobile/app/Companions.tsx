// Contact

// Reminders, notifications and location

/** What runs beside the screens for as long as someone is signed in. */
export function Companions() {
  return (
    <>
      {/* Contact */}

      {/* Reminders, notifications and location */}
    </>
  );
}
