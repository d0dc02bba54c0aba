import type { Settings } from '../domain/settings';
import { useAppStore } from './useAppStore';
import { useWriteAction } from './useWriteAction';

interface SettingsEditor {
  settings: Settings;
  /** Stores `changes`, and tells the user when that fails. */
  changeSettings: (changes: Partial<Settings>) => void;
}

export function useSettings(): SettingsEditor {
  const settings = useAppStore('settings', (state) => state.settings);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const { runWrite } = useWriteAction();
  return { settings, changeSettings: (changes) => runWrite(() => updateSettings(changes)) };
}
