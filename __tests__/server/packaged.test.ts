import { buildSync } from 'esbuild';
import { dependencies } from '../../package.json';
import { ROOT } from './support';

it('loads no package that an install of the program leaves out', () => {
  const { metafile } = buildSync({
    absWorkingDir: ROOT,
    entryPoints: ['server/main.ts'],
    bundle: true,
    packages: 'external',
    platform: 'node',
    metafile: true,
    write: false,
  });
  const loaded = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)![0]))
    .filter((name) => !name.startsWith('node:'));
  expect(loaded).toContain('fastify');
  expect(loaded.filter((name) => !(name in dependencies))).toEqual([]);
});
