import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { compileModsAsync } from 'expo/config-plugins';

const TEMPLATE_PATH = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');

/** Extracts the project template that `expo prebuild` starts from into a temporary directory. */
export function createNativeProject() {
  const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'loadline-template-'));
  execFileSync('tar', ['-xzf', TEMPLATE_PATH, '-C', projectRoot, '--strip-components=1']);
  return {
    applyPlugin: (plugin) => compileModsAsync(plugin({ name: 'HelloWorld', slug: 'hello-world' }), { projectRoot }),
    readFile: (filePath) => fs.readFileSync(path.join(projectRoot, filePath), 'utf8'),
    writeFile: (filePath, text) => fs.writeFileSync(path.join(projectRoot, filePath), text),
    removeDirectory: () => fs.rmSync(projectRoot, { recursive: true }),
  };
}
