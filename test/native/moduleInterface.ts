import ts from 'typescript';

/** What JavaScript sees of an Expo module. */
type ModuleInterface = {
  name: string | undefined;
  functions: Record<string, { isAsync: boolean; parameterCount: number }>;
  events: string[];
};

type NativeLanguage = 'kotlin' | 'swift';

/** Both match a function whose name is a literal and whose parameters have type annotations. */
const FUNCTION_PATTERNS: Record<NativeLanguage, RegExp> = {
  kotlin: /\b(Async)?Function(?:<.*>)?\("(\w+)"\)\s*(?:Coroutine\s*)?\{\s*(?:(\w+:[^{}]*?)->)?/g,
  swift: /\b(Async)?Function\("(\w+)"\)\s*\{\s*(?:\[[^\]]*\]\s*)?(?:\(([^)]*)\))?/g,
};

/** A `Promise` parameter is supplied by Expo, not by the caller. */
const PARAMETER_PATTERN = /\b[a-z_]\w*: (?!Promise\b)/g;

function listUniqueMatches(source: string, pattern: RegExp): string[] {
  return [...new Set(source.match(pattern))].sort();
}

export function parseNativeInterface(source: string, language: NativeLanguage): ModuleInterface {
  const functions = [...source.matchAll(FUNCTION_PATTERNS[language])].map(
    ([, asyncPrefix, name, parameters = '']) => [
      name,
      {
        isAsync: asyncPrefix !== undefined,
        parameterCount: [...parameters.matchAll(PARAMETER_PATTERN)].length,
      },
    ],
  );
  const eventArguments = /\bEvents\(([^)]*)\)/.exec(source)?.[1] ?? '';
  return {
    name: /\bName\("(\w+)"\)/.exec(source)?.[1],
    functions: Object.fromEntries(functions),
    events: listUniqueMatches(eventArguments, /\w+/g),
  };
}

/** Returns the event names that the source passes to `sendEvent`, sorted. */
export function parseSentEvents(source: string): string[] {
  return listUniqueMatches(source, /(?<=\bsendEvent\(\s*")\w+/g);
}

/** Returns the field names of all records in Kotlin or Swift source, sorted. */
export function parseRecordFields(source: string): string[] {
  return listUniqueMatches(source, /(?<=@Field va[lr] )\w+/g);
}

/** Returns the property names of all object types in TypeScript source, sorted. */
export function parseTypeProperties(source: string): string[] {
  const names = new Set<string>();
  function visitNode(node: ts.Node): void {
    if (ts.isPropertySignature(node)) names.add(node.name.getText());
    node.forEachChild(visitNode);
  }
  visitNode(ts.createSourceFile('types.ts', source, ts.ScriptTarget.Latest, true));
  return [...names].sort();
}

/** Reads `declare class ... extends NativeModule` and the type whose name ends in `Events`. */
export function parseTypeScriptInterface(source: string): ModuleInterface {
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const methods = statements.find(ts.isClassDeclaration)!.members.filter(ts.isMethodDeclaration);
  const functions = methods.map((method) => [
    method.name.getText(),
    {
      isAsync: method.type!.getText().startsWith('Promise<'),
      parameterCount: method.parameters.length,
    },
  ]);
  const events = statements
    .filter(ts.isTypeAliasDeclaration)
    .filter((alias) => alias.name.text.endsWith('Events'))
    .flatMap((alias) => (alias.type as ts.TypeLiteralNode).members)
    .map((member) => member.name!.getText());
  return {
    name: /require(?:Optional)?NativeModule<\w+>\(\s*'(\w+)'/.exec(source)?.[1],
    functions: Object.fromEntries(functions),
    events: events.sort(),
  };
}
