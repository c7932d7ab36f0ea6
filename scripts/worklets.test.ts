import { readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { workletFaults } from './worklets';

const EXAMPLE = path.resolve('src/example.ts');
const EXAMPLE_SOURCE = `
import { clamp } from 'es-toolkit';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const plain = (n: number) => n;
function early(n: number) { 'worklet'; return late(n); }
function late(n: number) { 'worklet'; return Math.abs(n); }

export function useExample({ onDone }: { onDone: () => void }) {
  const value = useSharedValue(0);
  useAnimatedStyle(() => ({ top: late(value.get()), left: clamp(1, 0, 2) }));
  value.set(withTiming(plain(1), {}, () => [1].map(plain)));
  value.modify(n => n);
  value.modify(late);
  Gesture.Pan().onEnd(() => onDone());
  Gesture.Pan().onEnd(() => scheduleOnRN(onDone));
  Gesture.Pan().onEnd(() => onDone()).runOnJS(true);
}`;

const { options, fileNames } = ts.getParsedCommandLineOfConfigFile(
  'tsconfig.json',
  { incremental: false },
  ts.sys,
);
const mayHoldWorklets = fileNames.filter(name =>
  /worklet|reanimated|gesture-handler/.test(readFileSync(name, 'utf8')),
);
const host = ts.createCompilerHost(options);
host.readFile = name =>
  name === EXAMPLE ? EXAMPLE_SOURCE : ts.sys.readFile(name);
const faults = workletFaults(
  ts.createProgram([...mayHoldWorklets, EXAMPLE], options, host),
);
const isExample = fault => fault.startsWith('src/example.ts');

test('no worklet calls a plain function', () => {
  expect(mayHoldWorklets).not.toEqual([]);
  expect(faults.filter(fault => !isExample(fault))).toEqual([]);
});

test('the check finds each kind of fault, and nothing else', () => {
  expect(faults.filter(isExample)).toEqual([
    'src/example.ts:8 late is defined after the worklet that uses it',
    'src/example.ts:13 clamp is not a worklet',
    'src/example.ts:14 plain is not a worklet',
    'src/example.ts:15 n => n is not a worklet',
    'src/example.ts:17 onDone is not a worklet',
  ]);
});
