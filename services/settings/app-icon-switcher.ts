export interface AppIconSwitcher {
  setIcon(iconId: string): Promise<void>;
}
