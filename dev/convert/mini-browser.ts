import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { machine } from 'node:os';
import { own } from './child';

/** WebKitGTK's own browser: `MINIBROWSER`, or where Debian puts it. */
export function findMiniBrowser(): string {
  const path = process.env.MINIBROWSER ?? `/usr/lib/${machine()}-linux-gnu/webkit2gtk-4.1/MiniBrowser`;
  if (!existsSync(path))
    throw new Error('WebKitGTK was not found. Install it, or set MINIBROWSER to its MiniBrowser.');
  return path;
}

const SETTING = {
  // Otherwise GTK starts a message bus and an accessibility service, which outlive the browser.
  DBUS_SESSION_BUS_ADDRESS: 'disabled:',
  NO_AT_BRIDGE: '1',
  // WebKitGTK passes on no times for frames that a script made, and x264 then gives them no bits. OpenH264 does.
  GST_PLUGIN_FEATURE_RANK: 'x264enc:0',
};

/** Opens a page with the file access that the app gives iOS's WebView, and returns the way to close it. */
export function launchMiniBrowser(program: string, url: string, displayEnv: Record<string, string>) {
  const log = process.env.ENGINE_LOG ? process.stderr.fd : 'ignore';
  const flags = [
    '--private',
    '--allow-file-access-from-file-urls=true',
    '--enable-write-console-messages-to-stdout=true',
  ];
  const browser = spawn(program, [...flags, url], {
    stdio: ['ignore', log, log],
    env: { ...process.env, ...displayEnv, ...SETTING },
  });
  return own(browser);
}
