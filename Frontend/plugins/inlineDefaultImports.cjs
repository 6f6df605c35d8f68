/** The app's own modules: a relative path with no extension. */
const OWN_MODULE = /^\.\.?\/(?:.*\/)?[^./]+$/;

/**
 * A Babel plugin. Metro's `inlineRequires` puts off a named import until it is used, but Expo runs a
 * default import at once, and so every screen at launch. This spells it in a way that Metro puts off.
 */
module.exports = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path) {
      const [first, ...named] = path.node.specifiers;
      const { value } = path.node.source;
      if (!OWN_MODULE.test(value) || !types.isImportDefaultSpecifier(first)) return;
      const source = () => types.stringLiteral(value);
      path.scope.removeBinding(first.local.name);
      path.replaceWithMultiple([
        template.statement.ast`const ${first.local} = require(${source()}).default`,
        ...(named.length > 0 ? [types.importDeclaration(named, source())] : []),
      ]);
    },
  },
});
