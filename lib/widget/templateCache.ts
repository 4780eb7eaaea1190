import type { TFunction } from "i18next";

export type WidgetTFunction = TFunction<["common", "widget"]>;

/** Splitting a template on this pattern puts its literals at even indexes and its variable names at odd ones. */
const VARIABLE_PATTERN = /{{(\w+)}}/;

/**
 * Returns a `t` that asks i18next once per key and then fills in the variables itself, because a year of rows needs
 * thousands of strings. It supports only plain `{{variable}}` interpolation.
 */
export function cacheTemplates(t: WidgetTFunction): WidgetTFunction {
  const partsByKey = new Map<string, string[]>();

  function translate(key: string, values?: Record<string, string | number>): string {
    let parts = partsByKey.get(key);
    if (parts === undefined) {
      parts = t(key, { defaultValue: key, skipInterpolation: true }).split(VARIABLE_PATTERN);
      partsByKey.set(key, parts);
    }
    let text = parts[0];
    for (let index = 1; index < parts.length; index += 2) text += values?.[parts[index]] + parts[index + 1];
    return text;
  }

  return translate as WidgetTFunction;
}
