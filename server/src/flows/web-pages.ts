import { serveWebApp } from '../platform/http/web-app';
import type { Platform } from '../platform/platform';

export function registerWebPages({ http, settings }: Pick<Platform, 'http' | 'settings'>): Promise<void> {
  return serveWebApp(http, settings.WEB_DIR);
}
