import { createInstance, type i18n as I18n, type ResourceLanguage } from "i18next";

import { NAMESPACE_LOADERS } from "./namespaces";

type Loaders = typeof NAMESPACE_LOADERS;
type Language = keyof Loaders["common"];

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Namespace in keyof Loaders]: ReturnType<Loaders[Namespace]["vi"]> };
  }
}

/** Each namespace is a getter, so its file is evaluated when i18next first looks up one of its keys. */
function createLazyResources(language: Language): ResourceLanguage {
  const resources: ResourceLanguage = {};
  for (const [namespace, loaders] of Object.entries(NAMESPACE_LOADERS)) {
    let resource: object | undefined;
    Object.defineProperty(resources, namespace, { enumerable: true, get: () => (resource ??= loaders[language]()) });
  }
  return resources;
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    ns: "common",
    defaultNS: "common",
    resources: { [language]: createLazyResources(language) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
