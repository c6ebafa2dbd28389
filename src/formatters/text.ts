/** Joins the parts that are not null or blank. */
export function joinParts(parts: (string | null)[], separator = ' · '): string {
  return parts.filter(part => part?.trim()).join(separator);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
