// A browser and Jest run worklets as ordinary functions, so these errors would appear only on a phone.
import path from 'node:path';
import ts from 'typescript';

/** The Babel plugin turns the inline callbacks of these functions into worklets. */
const WORKLET_HOST_PATTERN =
  /^(use(DerivedValue|FrameCallback|Animated\w+)|with(Timing|Spring|Decay|Repeat)|(schedule|run)OnUI)$/;
const GESTURE_HOOK_PATTERN = /^use\w+Gesture$/;
const JS_THREAD_GESTURE_PATTERN = /\b(disableReanimated|runOnJS): true/;
const JS_THREAD_SCHEDULER_PATTERN = /^(scheduleOnRN|runOnJS)$/;
const UI_THREAD_PACKAGE_PATTERN = /react-native-(reanimated|worklets|skia)/;

function isInlineFunction(node: ts.Node): node is ts.ArrowFunction | ts.FunctionExpression {
  return ts.isArrowFunction(node) || ts.isFunctionExpression(node);
}

function hasWorkletDirective(node: ts.Node): boolean {
  if (!isInlineFunction(node) && !ts.isFunctionDeclaration(node)) return false;
  return (
    node.body !== undefined &&
    ts.isBlock(node.body) &&
    node.body.statements[0]?.getText() === "'worklet';"
  );
}

function isArgumentOf(node: ts.Node, calleePattern: RegExp): boolean {
  const { parent } = node;
  return (
    ts.isCallExpression(parent) &&
    parent.expression !== node &&
    calleePattern.test(parent.expression.getText())
  );
}

function isUiThreadCallback(node: ts.Node): boolean {
  if (isArgumentOf(node, WORKLET_HOST_PATTERN)) return true;
  if (!ts.isObjectLiteralElement(node.parent)) return false;
  const config = node.parent.parent;
  return (
    isArgumentOf(config, GESTURE_HOOK_PATTERN) && !JS_THREAD_GESTURE_PATTERN.test(config.getText())
  );
}

function isWorklet(node: ts.Node): boolean {
  return hasWorkletDirective(node) || (isInlineFunction(node) && isUiThreadCallback(node));
}

/** Returns the function or class that `declaration` defines. */
function getCallable(declaration: ts.Declaration): ts.Node | undefined {
  if (ts.isFunctionDeclaration(declaration) || ts.isClassDeclaration(declaration))
    return declaration;
  const initializer = ts.isVariableDeclaration(declaration) ? declaration.initializer : undefined;
  return initializer && isInlineFunction(initializer) ? initializer : undefined;
}

/** Returns the identifiers under `node` that read a variable. */
function findReferences(node: ts.Node, references: ts.Identifier[] = []): ts.Identifier[] {
  if (ts.isTypeNode(node) || ts.isImportDeclaration(node)) return references;
  if (ts.isIdentifier(node)) {
    const { name, propertyName } = node.parent as { name?: ts.Node; propertyName?: ts.Node };
    if (ts.isShorthandPropertyAssignment(node.parent) || (name !== node && propertyName !== node))
      references.push(node);
  }
  node.forEachChild((child) => void findReferences(child, references));
  return references;
}

/** `binding` is in the file of `reference`. `definition` follows imports, and is undefined for a package. */
function resolveReference(
  checker: ts.TypeChecker,
  reference: ts.Identifier,
): { binding?: ts.Declaration; definition?: ts.Declaration } {
  const symbol = ts.isShorthandPropertyAssignment(reference.parent)
    ? checker.getShorthandAssignmentValueSymbol(reference.parent)
    : checker.getSymbolAtLocation(reference);
  const target =
    symbol && symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol;
  return { binding: symbol?.declarations?.[0], definition: target?.valueDeclaration };
}

function findReferenceError(checker: ts.TypeChecker, reference: ts.Identifier): string | null {
  const { binding, definition } = resolveReference(checker, reference);
  if (!binding) return null;
  const callable = definition && getCallable(definition);
  const worklet = ts.findAncestor(reference, isWorklet);
  const isCaptured = worklet && !ts.findAncestor(binding, (ancestor) => ancestor === worklet);

  // A worklet becomes a constant that copies its closure where it is defined, so nothing is hoisted.
  const isInSameScope =
    ts.findAncestor(reference, ts.isFunctionLike) ===
    ts.findAncestor(binding.parent, ts.isFunctionLike);
  const needsDefinition = isCaptured || (isInSameScope && callable && isWorklet(callable));
  if (needsDefinition && binding.pos > reference.pos) {
    return 'is used before it is defined';
  }
  if (!isCaptured && !isUiThreadCallback(reference)) return null;
  if (isArgumentOf(reference, JS_THREAD_SCHEDULER_PATTERN)) return null;
  if (callable && !ts.findAncestor(callable, isWorklet)) return "has no 'worklet' directive";
  if (!isCaptured) return null;
  if (ts.findAncestor(reference, ts.isParameter)?.parent === worklet) {
    return 'is read by a default parameter, before the closure is unpacked';
  }
  const packageName =
    !definition && ts.findAncestor(binding, ts.isImportDeclaration)?.moduleSpecifier.getText();
  return packageName && !UI_THREAD_PACKAGE_PATTERN.test(packageName)
    ? `is imported from ${packageName}, which has no worklets`
    : null;
}

/** Returns one "file:line: message" for each error. Imports are followed only within `filePaths`. */
export function findWorkletErrors(filePaths: string[]): string[] {
  const program = ts.createProgram(filePaths, {
    noResolve: true,
    noLib: true,
    types: [],
    jsx: ts.JsxEmit.Preserve,
    module: ts.ModuleKind.ESNext,
    moduleResolution: ts.ModuleResolutionKind.Bundler,
  });
  const checker = program.getTypeChecker();
  return program.getSourceFiles().flatMap((file) =>
    findReferences(file).flatMap((reference) => {
      const error = findReferenceError(checker, reference);
      if (!error) return [];
      const { line } = file.getLineAndCharacterOfPosition(reference.getStart());
      return `${path.basename(file.fileName)}:${line + 1}: ${reference.text} ${error}`;
    }),
  );
}
