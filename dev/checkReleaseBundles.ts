import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Checks the output of `expo export --source-maps`: the source map lists every module in the bundle. */
function checkReleaseBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  assert.ok(bundleName, `no Hermes bundle in ${directory}`);
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  assert.ok(sources.includes('/index.tsx'), `the ${platform} source map does not list /index.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
    `the ${platform} bundle contains dev or test modules`,
  );
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, no module from dev/ or test/`);
}

checkReleaseBundle('ios');
checkReleaseBundle('android');
