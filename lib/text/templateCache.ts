import type { FlatNamespace, i18n as I18n, TFunction } from "i18next";

/** Splitting a template on this pattern puts its literals at even indexes and its variable names at odd ones. */
const VARIABLE_PATTERN = /{{(\w+)}}/;

function readTemplate(i18n: I18n, key: string): string {
  const [namespace, keyPath] = key.includes(":") ? key.split(":") : ["common", key];
  return i18n.getResource(i18n.language, namespace, keyPath);
}

/**
 * Returns a `t` for code that formats hundreds of strings in one frame: i18next's own takes over 30 µs per call on
 * Hermes. It reads each template once, and supports only plain `{{variable}}` interpolation.
 */
export function cacheTemplates<Namespaces extends FlatNamespace[] = []>(
  i18n: I18n,
): TFunction<["common", ...Namespaces]> {
  const partsByKey = new Map<string, string[]>();

  function translate(key: string, values?: Record<string, string | number>): string {
    let parts = partsByKey.get(key);
    if (parts === undefined) {
      parts = readTemplate(i18n, key).split(VARIABLE_PATTERN);
      partsByKey.set(key, parts);
    }
    let text = parts[0];
    for (let index = 1; index < parts.length; index += 2) text += values?.[parts[index]] + parts[index + 1];
    return text;
  }

  return translate as TFunction<["common", ...Namespaces]>;
}
