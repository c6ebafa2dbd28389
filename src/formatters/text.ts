/** Joins the parts that are not null or blank. */
export function joinParts(parts: (string | null)[], separator = ' · '): string {
  return parts.filter(part => part?.trim()).join(separator);
}
