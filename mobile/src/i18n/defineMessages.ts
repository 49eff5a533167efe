export type { Language } from '@hongpan/core/auth/authSchemas';

/** The keys of the English messages, less the `_one` plural form that Chinese does not have. */
type ChineseMessages<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};

/** Declares a feature's text. A key that is missing from either language fails the type check. */
export function defineMessages<const English>(messages: {
  en: English;
  'zh-TW': NoInfer<ChineseMessages<English>>;
}) {
  return messages;
}
