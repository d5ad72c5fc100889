// Static checks for code that a browser and the test renderer accept, and a phone does not.
import { readdirSync, readFileSync } from 'node:fs';
import { parseSync, traverse } from '@babel/core';
import { readScriptOutput } from '../support/app/readScriptOutput';

const WORKLET_HOOK = /^use(Animated\w+|DerivedValue|FrameCallback|\w+Gesture)$/;
const WORKLET_LIBRARIES = ['react-native-reanimated', 'react-native-worklets'];

const sources = readdirSync('src', { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => ({
        file,
        ast: parseSync(readFileSync(`src/${file}`, 'utf8'), { configFile: false, parserOpts: { plugins: ['jsx'] } }),
    }));

const findNodes = (types, predicate) =>
    sources.flatMap(({ file, ast }) => {
        const matches = [];
        traverse(ast, {
            [types]: (path) => {
                if (predicate(path)) {
                    matches.push({ file, path });
                }
            },
        });
        return matches;
    });

// A string in a className prop or in a variable or property named `…classes`, unless it is compared with something.
const isClassList = (path) =>
    !path.parentPath.isBinaryExpression() &&
    path.findParent(({ node }) => /(className|classes)$/i.test((node.id ?? node.key ?? node.name)?.name));

const hasWorkletDirective = (node) => node?.body?.directives?.some(({ value }) => value.value === 'worklet');

const isWorklet = (path) =>
    path.isFunction() &&
    (hasWorkletDirective(path.node) || path.findParent(({ node }) => WORKLET_HOOK.test(node.callee?.name)));

const isAvailableOnUiThread = (callPath) => {
    const declaration = callPath.scope.getBinding(callPath.node.callee.name)?.path;
    return (
        !declaration ||
        WORKLET_LIBRARIES.includes(declaration.parent.source?.value) ||
        hasWorkletDirective(declaration.node.init) ||
        Boolean(declaration.findParent(isWorklet))
    );
};

test('every class compiles to a native style', () => {
    const { rules } = readScriptOutput('printStyles.cjs');
    const usages = findNodes('StringLiteral|TemplateElement', isClassList).flatMap(({ file, path: { node } }) =>
        ((node.value.cooked ?? node.value).match(/\S+/g) ?? []).map((name) => ({ file, name })),
    );
    expect(usages.length).toBeGreaterThan(500);
    // In a compiled class, `n` lists the rules and `d` the declarations of each.
    expect(usages.filter(({ name }) => !rules[name]?.n?.some((rule) => rule.d?.length > 0))).toEqual([]);
});

test('a worklet calls no function of the JavaScript thread', () => {
    const calls = findNodes('CallExpression', (path) => path.node.callee.name && path.findParent(isWorklet));
    expect(calls).not.toHaveLength(0);
    expect(
        calls
            .filter(({ path }) => !isAvailableOnUiThread(path))
            .map(({ file, path }) => `${file}: ${path.node.callee.name}`),
    ).toEqual([]);
});
