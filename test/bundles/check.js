// `npm run bundle:check`: builds the Android and iOS release bundles, and proves from every path in their
// source maps that they hold only what is meant to ship.
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MOBILE, runExpo } from './expo.js';
import { sourceProblems } from './sources.js';

const PLATFORMS = ['android', 'ios'];
const SETTINGS = { EXPO_PUBLIC_SERVER_URL: 'https://caderneta.example' };

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

async function megabytesOf(output, paths) {
  const files = await Promise.all([...paths].map((path) => stat(join(output, path))));
  return (files.reduce((sum, { size }) => sum + size, 0) / 1e6).toFixed(2);
}

async function check(output, platform) {
  const folder = join(output, '_expo/static/js', platform);
  const maps = (await readdir(folder)).filter((name) => name.endsWith('.map'));
  if (maps.length !== 1) throw new Error(`Expected one ${platform} source map, and found ${maps.length}.`);

  const map = join(folder, maps[0]);
  const { sources } = JSON.parse(await readFile(map, 'utf8'));
  const { fileMetadata } = JSON.parse(await readFile(join(output, 'metadata.json'), 'utf8'));
  const { bundle, assets } = fileMetadata[platform];
  const code = await megabytesOf(output, [bundle]);
  const media = await megabytesOf(output, new Set(assets.map(({ path }) => path)));
  const problems = sourceProblems(sources);
  const verdict = problems.length === 0 ? 'nothing of dev/, test/ or bench/' : 'FAILED';
  console.log(
    `${platform}: ${code} MB of code from ${sources.length} files, ${media} MB of assets; ${verdict}`,
  );
  for (const problem of problems) console.error(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const output = await mkdtemp(join(tmpdir(), 'caderneta-bundles-'));
try {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    MOBILE,
    ['export', ...platforms, ...bytecode, '--output-dir', output, '--source-maps'],
    SETTINGS,
  );
  for (const platform of PLATFORMS) await check(output, platform);
} finally {
  await rm(output, { recursive: true, force: true });
}
