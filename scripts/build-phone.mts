// Exports the Android and iOS bundles to dist-phone/.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const args = ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist-phone'];

// Hermes ships its bytecode compiler for Apple silicon, but not for Linux on Arm.
if (process.arch.startsWith('arm') && process.platform !== 'darwin') args.push('--no-bytecode');

process.exit(spawnSync(process.execPath, [expo, ...args], { stdio: 'inherit' }).status ?? 1);
