// A worklet runs on a phone's UI thread, where calling a plain function throws.
// Jest and browsers have one thread, so only reading the source shows that fault.
const path = require('node:path');

const ts = require('typescript');

/** The Babel plugin turns the functions passed to these into worklets. */
const TAKES_WORKLETS =
  /^(use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI\w*)$/;
const GESTURE_CALLBACK = /^Gesture\b.*\.on[A-Z]\w+$/s;
/** `sharedValue.modify` runs its function on the UI thread, but the plugin does not know it. */
const NEEDS_WORKLET = /\.modify$/;
const LEAVES_UI_THREAD = /^(scheduleOnRN|runOnJS)$/;
const RUNS_ON_UI_THREAD =
  /node_modules\/(typescript|@types\/node|react-native-(reanimated|worklets|gesture-handler))\/|\/globals\.d\.ts$/;

const isFunction = node => ts.isFunctionLike(node) && node.body !== undefined;
const isInside = (node, outer) => !!ts.findAncestor(node, at => at === outer);

const hasDirective = block =>
  block.statements?.[0]?.expression?.text === 'worklet';

function callTaking(node) {
  const { parent } = node;
  return ts.isCallExpression(parent) && parent.arguments.includes(node)
    ? parent
    : undefined;
}

const calleeTaking = node => callTaking(node)?.expression.getText() ?? '';

/** Whether this argument is a callback that a library runs on the UI thread. */
function isUiCallback(argument) {
  const callee = calleeTaking(argument);
  if (!GESTURE_CALLBACK.test(callee)) {
    return TAKES_WORKLETS.test(callee);
  }
  const chain = ts.findAncestor(
    argument.parent,
    node => node.parent.expression !== node,
  );
  return !chain.getText().includes('.runOnJS(true)');
}

function isWorklet(node) {
  const inWorkletFile = () =>
    hasDirective(node.getSourceFile()) &&
    !ts.findAncestor(node.parent, isFunction);
  return (
    isFunction(node) &&
    (hasDirective(node.body) || isUiCallback(node) || inWorkletFile())
  );
}

/** Lines such as `src/a.ts:3 format is not a worklet`, for the program's root files. */
exports.workletFaults = program => {
  const checker = program.getTypeChecker();
  const faults = [];

  function report(node, problem) {
    const file = node.getSourceFile();
    const { line } = file.getLineAndCharacterOfPosition(node.getStart());
    const place = `${path.relative('.', file.fileName)}:${line + 1}`;
    faults.push(`${place} ${node.getText().split('\n')[0]} ${problem}`);
  }

  /** `used` is called, or passed on, by `worklet`. */
  function checkUse(used, worklet) {
    const type = checker.getTypeAtLocation(used).getNonNullableType();
    const target = type.getCallSignatures()[0]?.declaration;
    const binding = checker.getSymbolAtLocation(used)?.valueDeclaration;
    const isOwnParameter =
      binding && ts.isParameter(binding) && isInside(binding, worklet);
    if (
      !target ||
      isOwnParameter ||
      isInside(target, worklet) ||
      RUNS_ON_UI_THREAD.test(target.getSourceFile().fileName)
    ) {
      return;
    }
    if (!ts.findAncestor(target, isWorklet)) {
      report(used, 'is not a worklet');
    } else if (
      target.getSourceFile() === used.getSourceFile() &&
      target.pos >= used.end &&
      ts.findAncestor(target.parent, isFunction) ===
        ts.findAncestor(worklet.parent, isFunction)
    ) {
      // A worklet captures what it uses when it is defined, and is not hoisted.
      report(used, 'is defined after the worklet that uses it');
    }
  }

  function visit(node, outerWorklet) {
    const worklet = outerWorklet ?? (isWorklet(node) ? node : undefined);
    if (worklet && ts.isCallExpression(node)) {
      const leaves = LEAVES_UI_THREAD.test(node.expression.getText());
      [node.expression, ...(leaves ? [] : node.arguments)].forEach(used =>
        checkUse(used, worklet),
      );
    } else if (!worklet && NEEDS_WORKLET.test(calleeTaking(node))) {
      checkUse(node, node.parent.expression);
    }
    ts.forEachChild(node, child => visit(child, worklet));
  }

  for (const name of program.getRootFileNames()) {
    ts.forEachChild(program.getSourceFile(name), child => visit(child));
  }
  return faults;
};
