import type { ConfigContext } from 'expo/config';

/** Adds the settings that depend on the developer's account to those of app.json. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  return { ...config, ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID } };
}
