// Constructing an Intl.DateTimeFormat is slow on Hermes, and lists resolve a time zone per row.
const resolvedTimeZones = new Map<string | undefined, string>();

export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function isSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns `timeZone`, or the phone's own if it is undefined or `Intl` throws for it. Hermes uses
 * the system's time zone database, which on an old phone lacks recent names such as Europe/Kyiv.
 */
export function resolveTimeZone(timeZone: string | undefined): string {
  const resolvedTimeZone =
    resolvedTimeZones.get(timeZone) ??
    (timeZone && isSupported(timeZone) ? timeZone : getPhoneTimeZone());
  resolvedTimeZones.set(timeZone, resolvedTimeZone);
  return resolvedTimeZone;
}
