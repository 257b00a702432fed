/** Joins the `parts` that are present: "Mexican · 400 m". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
