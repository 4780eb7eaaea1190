/** Both functions skip the `false` and null of a part that does not apply. */
type OptionalText = string | false | null;

export function joinDetails(details: OptionalText[]): string {
  return details.filter(Boolean).join(" · ");
}

export function joinParagraphs(paragraphs: OptionalText[]): string {
  return paragraphs.filter(Boolean).join("\n\n");
}
