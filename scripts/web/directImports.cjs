/**
 * A Babel plugin. Metro bundles all that a package's index re-exports, so this points each named
 * import at the file that defines it. Expo's own tree shaking saves about as much, and takes
 * minutes on every build because it cannot be cached.
 */
const { readFileSync } = require('node:fs');
const { dirname, join, relative } = require('node:path');

/** Each index only re-exports: skipping it skips no side effect. */
const INDEXES = {
  rxjs: 'rxjs/dist/esm5/index.js',
  'rxjs/operators': 'rxjs/dist/esm5/operators/index.js',
  uuid: 'uuid/dist/index.js',
  '@react-navigation/elements': '@react-navigation/elements/lib/module/index.js',
};

module.exports = function directImports({ types, parse }) {
  /** Maps an index's names to where they come from. */
  function exportsOf(indexPath) {
    const index = join(__dirname, '../../node_modules', indexPath);
    const { program } = parse(readFileSync(index, 'utf8'), { configFile: false, babelrc: false });
    const reExports = program.body.filter(
      (node) => node.source && node.type === 'ExportNamedDeclaration',
    );
    return new Map(
      reExports.flatMap(({ source, specifiers }) =>
        specifiers.map(({ exported, local }) => [
          exported.name,
          { file: join(dirname(index), source.value), name: local.name },
        ]),
      ),
    );
  }
  const packages = new Map(
    Object.entries(INDEXES).map(([name, index]) => [name, exportsOf(index)]),
  );

  return {
    visitor: {
      ImportDeclaration(path, { filename }) {
        const { source, specifiers } = path.node;
        const origins = specifiers.map(({ imported }) =>
          packages.get(source.value)?.get(imported?.name),
        );
        if (origins.length === 0 || !origins.every(Boolean)) return;
        path.replaceWithMultiple(
          origins.map(({ file, name }, position) =>
            types.importDeclaration(
              [types.importSpecifier(specifiers[position].local, types.identifier(name))],
              types.stringLiteral(`./${relative(dirname(filename), file).replaceAll('\\', '/')}`),
            ),
          ),
        );
      },
    },
  };
};
