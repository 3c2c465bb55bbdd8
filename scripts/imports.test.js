import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { test } from 'node:test';
import { ROOT } from './programs.js';

const NOT_PRODUCT = /^(node_modules|dist|ios|android|tests|testing|\..*|.*\.test\.js)$/;
const OWN_IMPORT = /(?:from |import |import\(|require\()'([.#][^']*)'/g;

const sourcesIn = (folder) =>
  readdirSync(ROOT + folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_PRODUCT.test(name))
    .flatMap((entry) => {
      const path = `${folder}/${entry.name}`;
      if (entry.isDirectory()) return sourcesIn(path);
      return path.endsWith('.js') ? [path] : [];
    });

function resolve(file, name) {
  const path = name.startsWith('#')
    ? name.replace('#core', 'core').replace('#', 'server/')
    : posix.join(posix.dirname(file), name);
  const found = [`${path}.js`, `${path}/index.js`, path].find((each) => existsSync(ROOT + each));
  return found ?? assert.fail(`${file} imports ${name}, which does not exist.`);
}

const importsOf = (file) =>
  [...readFileSync(ROOT + file, 'utf8').matchAll(OWN_IMPORT)].map(([, name]) => [
    file,
    resolve(file, name),
  ]);

/**
 * The imports that lie on a circle. Each counts between the two files or folders that hold its ends
 * and share a parent, so a circle is found at whichever depth it closes.
 */
function inCircles(imports) {
  const edges = imports.map((ends) => {
    const [from, to] = ends.map((path) => path.split('/'));
    const depth = from.findIndex((name, index) => name !== to[index]) + 1;
    return { from: from.slice(0, depth).join('/'), to: to.slice(0, depth).join('/'), ends };
  });
  const next = {};
  for (const { from, to } of edges) (next[from] ??= new Set()).add(to);

  function leadsBack({ from, to }) {
    const reached = new Set([to]);
    for (const node of reached) next[node]?.forEach((further) => reached.add(further));
    return reached.has(from);
  }
  // The rarest step of a circle is most likely the stray one, so it is named first.
  const uses = (edge) =>
    edges.filter(({ from, to }) => from === edge.from && to === edge.to).length;
  return edges
    .filter(leadsBack)
    .map((edge) => ({ uses: uses(edge), text: edge.ends.join(' → ') }))
    .sort((a, b) => a.uses - b.uses)
    .map(({ text }) => text);
}

test('two folders that import each other are a circle, even through unrelated files', () => {
  const there = ['app/ui/Header.js', 'app/map/Pin.js'];
  const back = ['app/map/Tiles.js', 'app/ui/Text.js'];
  assert.deepEqual(inCircles([there]), []);
  assert.equal(inCircles([there, back]).length, 2);
});

test('no folder or file of the app, the server or core is in a circle of imports', () => {
  const imports = ['app', 'server', 'core'].flatMap(sourcesIn).flatMap(importsOf);
  assert.deepEqual(inCircles(imports).slice(0, 20), []);
});
