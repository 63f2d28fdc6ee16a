import { join } from 'node:path';
import ts from 'typescript';
import { parseNativeSource, readSource } from './nativeSources';

const MODULE = 'modules/rondel-native';
const WEAR_SOURCES = 'targets/wear/src/main/java/app/rondel/wear';
const ANDROID_SOURCES = `${MODULE}/android/src/main/java/app/rondel/nativemodule`;
const SNAPSHOT_TYPE_NAMES = [
  'SnapshotRing',
  'SnapshotItem',
  'Snapshot',
  'SnapshotLabels',
  'SnapshotTimeline',
];

const typePaths = ['snapshot', 'reminder'].map((name) => join(__dirname, `../../types/${name}.ts`));
const program = ts.createProgram(typePaths, { strict: true, types: [], lib: ['lib.es5.d.ts'] });
const checker = program.getTypeChecker();

const listUnionMembers = (type) => (type.isUnion() ? type.types : [type]);

const getDeclaredType = (name) => {
  const symbols = typePaths.flatMap((path) =>
    checker.getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(path))),
  );
  return checker.getDeclaredTypeOfSymbol(symbols.find((symbol) => symbol.name === name));
};

/** Field types are compared in one notation: string, number, boolean, a type name, T[] and T?. */
const describeType = (type) => {
  if (checker.isArrayType(type)) return `${describeType(checker.getTypeArguments(type)[0])}[]`;
  const nonNullType = type.getNonNullableType();
  if (nonNullType !== type) return `${describeType(nonNullType)}?`;
  if (type.aliasSymbol?.name === 'SnapshotDot') return 'SnapshotDot';
  return checker.typeToString(checker.getBaseTypeOfLiteralType(type));
};

/** A field that only some members of a union have is optional. */
const getTypeScriptFields = (name) => {
  const members = listUnionMembers(getDeclaredType(name));
  const fields = members.flatMap((member) => member.getProperties());
  return Object.fromEntries(
    fields.map((field) => {
      const isInEveryMember = members.every((member) => member.getProperty(field.name));
      return [field.name, describeType(checker.getTypeOfSymbol(field)) + (isInEveryMember ? '' : '?')];
    }),
  );
};

const normalizeNativeType = (text) =>
  text
    .replace(/^(?:\[(\w+)\]|List<(\w+)>)$/, '$1$2[]')
    .replace(/^String\b/, 'string')
    .replace(/^(Int64|Int|Long|Double|Float)\b/, 'number')
    .replace(/^(Bool|Boolean)\b/, 'boolean');

const getDeclarationText = (path, name) =>
  parseNativeSource(path)
    .find({ rule: { kind: 'class_declaration', has: { kind: 'type_identifier', regex: `^${name}$` } } })
    .text();

const getNativeFields = (path, name) => {
  const matches = getDeclarationText(path, name).matchAll(
    /^ {2}(?:public )?(?:let|var|val) (\w+): ([\w[\]<>?]+)/gm,
  );
  return Object.fromEntries(
    [...matches].map(([, fieldName, type]) => [fieldName, normalizeNativeType(type)]),
  );
};

describe.each(['targets/_shared/Snapshot.swift', `${WEAR_SOURCES}/Snapshot.kt`])('%s', (path) => {
  test.each(SNAPSHOT_TYPE_NAMES)('%s has the fields of the TypeScript type', (name) => {
    expect(getNativeFields(path, name)).toEqual(getTypeScriptFields(name));
  });

  test('SnapshotDot has the values of the TypeScript type', () => {
    const text = getDeclarationText(path, 'SnapshotDot');
    const values = path.endsWith('.kt')
      ? text.match(/(?<=")\w+(?=")/g)
      : text.match(/case (.*)/)[1].split(', ');

    expect(values.sort()).toEqual(
      listUnionMembers(getDeclaredType('SnapshotDot'))
        .map(({ value }) => value)
        .sort(),
    );
  });
});

test.each([
  [`${MODULE}/ios-shared/ActionQueue.swift`, 'QueuedAction'],
  ['targets/_shared/WatchState.swift', 'WatchAction'],
  [`${WEAR_SOURCES}/Snapshot.kt`, 'WatchAction'],
])('%s: %s has the fields of QueuedAction', (path, name) => {
  expect(getNativeFields(path, name)).toEqual(getTypeScriptFields('QueuedAction'));
});

test.each(['ReminderPlan', 'Reminder', 'ReminderPayload'])(
  'Swift decodes only fields that %s has',
  (name) => {
    const fields = Object.entries(getNativeFields(`${MODULE}/ios/ReminderPlan.swift`, name));

    expect(fields).not.toEqual([]);
    expect(Object.entries(getTypeScriptFields(name))).toEqual(expect.arrayContaining(fields));
  },
);

test.each([
  ['reminder-plan.json', 'adapters/reminders/createReminderScheduler.ts', `${MODULE}/ios/ReminderPlan.swift`],
  ['actions', 'adapters/reminders/createActionQueue.ts', `${MODULE}/ios-shared/ActionQueue.swift`],
  ['actions', 'adapters/reminders/createActionQueue.ts', `${ANDROID_SOURCES}/ActionQueue.kt`],
  ['actions', 'adapters/reminders/notificationIds.ts', `${MODULE}/ios/ReminderPlan.swift`],
  ['snooze', 'adapters/reminders/notificationIds.ts', `${MODULE}/ios/NotificationActionDelegate.swift`],
  ['done', 'adapters/reminders/notificationIds.ts', `${MODULE}/ios/NotificationActionDelegate.swift`],
  ['RondelSynchronize', 'adapters/headless/index.ts', `${ANDROID_SOURCES}/SynchronizationWorker.kt`],
  ['RondelWidget', 'widgets/widgetNames.ts', 'plugins/withWidgets.js'],
  ['RondelSmall', 'widgets/widgetNames.ts', 'plugins/withWidgets.js'],
  ['RondelMedium', 'widgets/widgetNames.ts', 'plugins/withWidgets.js'],
  ['timeline', `${MODULE}/ios/WatchLink.swift`, 'targets/watch/WatchModel.swift'],
  ['queuedOccurrenceIds', `${MODULE}/ios/WatchLink.swift`, 'targets/watch/WatchModel.swift'],
  ['action', `${MODULE}/ios/WatchLink.swift`, 'targets/watch/WatchModel.swift'],
])('the name "%s" is the same in %s and %s', (name, firstPath, secondPath) => {
  const literal = new RegExp(`['"]${name}['"]`);

  expect(readSource(firstPath)).toMatch(literal);
  expect(readSource(secondPath)).toMatch(literal);
});
