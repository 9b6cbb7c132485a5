/**
 * A Babel plugin. Metro bundles all that a package's index re-exports, so this points each named
 * import at the file that defines it. Expo's own tree shaking saves somewhat more, and takes
 * minutes. Metro's cache does not watch this file: after a change, export once with `--clear`.
 */
const { readFileSync } = require('node:fs');
const { dirname, join, relative } = require('node:path');
const { parseSync, types } = require('@babel/core');

/** Skipping one of these indexes skips no side effect. */
const INDEXES = {
  rxjs: 'rxjs/dist/esm5/index.js',
  'rxjs/operators': 'rxjs/dist/esm5/operators/index.js',
  uuid: 'uuid/dist/index.js',
  '@react-navigation/elements': '@react-navigation/elements/lib/module/index.js',
};

/** @param {import('@babel/core').types.Identifier | import('@babel/core').types.StringLiteral} node */
const nameOf = (node) => (node.type === 'Identifier' ? node.name : node.value);

/** Maps an index's names to where they come from. @param {string} indexPath */
function exportsOf(indexPath) {
  const index = join(__dirname, '../../node_modules', indexPath);
  const parsed = parseSync(readFileSync(index, 'utf8'), { configFile: false, babelrc: false });
  /** @type {Map<string, { file: string, name: string }>} */
  const origins = new Map();
  for (const node of parsed?.program.body ?? []) {
    if (node.type !== 'ExportNamedDeclaration' || !node.source) continue;
    const file = join(dirname(index), node.source.value);
    for (const { exported, local } of node.specifiers.filter(
      (one) => one.type === 'ExportSpecifier',
    )) {
      origins.set(nameOf(exported), { file, name: local.name });
    }
  }
  return origins;
}

/** @returns {import('@babel/core').PluginObj} */
module.exports = function directImports() {
  const packages = new Map(
    Object.entries(INDEXES).map(([name, index]) => [name, exportsOf(index)]),
  );
  return {
    visitor: {
      ImportDeclaration(path, { filename = '' }) {
        const { source, specifiers } = path.node;
        const imports = specifiers.flatMap((specifier) => {
          if (specifier.type !== 'ImportSpecifier') return [];
          const origin = packages.get(source.value)?.get(nameOf(specifier.imported));
          if (!origin) return [];
          return types.importDeclaration(
            [types.importSpecifier(specifier.local, types.identifier(origin.name))],
            types.stringLiteral(
              `./${relative(dirname(filename), origin.file).replaceAll('\\', '/')}`,
            ),
          );
        });
        // An import with a name that the index itself defines stays as it is.
        if (imports.length > 0 && imports.length === specifiers.length)
          path.replaceWithMultiple(imports);
      },
    },
  };
};
