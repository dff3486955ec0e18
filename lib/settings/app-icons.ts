export const APP_ICON_IDS = ['default', 'ivory', 'gold', 'book', 'bag', 'sunrise'] as const;
export type AppIconId = (typeof APP_ICON_IDS)[number];

/** The icon's name in app.json, in the iOS asset catalog and in Android's activity aliases. */
export function getNativeIconName(iconId: AppIconId): string {
  return iconId.charAt(0).toUpperCase() + iconId.slice(1);
}
