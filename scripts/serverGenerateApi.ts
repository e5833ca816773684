/** Writes the OpenAPI file and the app's API types. With --check, it only reports stale files. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { PYTHON_PATH, SERVER_DIRECTORY } from './serverEnvironment';

async function generateFiles(): Promise<void> {
  const document = execFileSync(PYTHON_PATH, ['-m', 'tools.print_openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const types = astToString(await openapiTypescript(document));
  const files = {
    'server/openapi.json': document,
    'src/lib/api/generated/schema.ts': COMMENT_HEADER + types,
  };

  for (const [path, text] of Object.entries(files)) {
    if (existsSync(path) && readFileSync(path, 'utf8') === text) continue;
    if (process.argv.includes('--check')) {
      console.error(`${path} is out of date. Run npm run generate:api.`);
      process.exitCode = 1;
    } else {
      writeFileSync(path, text);
    }
  }
}

void generateFiles();
