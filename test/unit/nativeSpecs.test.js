import { combineSchemasInFileList } from '@react-native/codegen/lib/cli/combine/combine-js-to-schema';
import { describe, expect, test } from 'vitest';
import {
  findMatches,
  listFiles,
  readJson,
  readText,
} from '../support/projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/remanso';
const BILLING_DIRECTORY = 'ios/Remanso/StoreBilling';
const KOTLIN_TYPES = {
  ArrayTypeAnnotation: 'ReadableArray',
  StringTypeAnnotation: 'String',
};

const { codegenConfig } = readJson('package.json');
const { modules } = combineSchemasInFileList(
  listFiles(codegenConfig.jsSrcsDir, /\.ts$/),
);
const moduleSpecNames = Object.keys(modules).filter(
  name => modules[name].type === 'NativeModule',
);

const readSource = (directory, fileName) =>
  readText(listFiles(directory, new RegExp(`/${fileName}$`))[0]);

const toKotlinType = ({ type, typeAnnotation }) =>
  type === 'NullableTypeAnnotation'
    ? `${toKotlinType(typeAnnotation)}?`
    : KOTLIN_TYPES[type];

// Every method of the specs returns a promise.
const toKotlinSignature = ({ name, typeAnnotation: { params } }) => [
  name,
  ...params.map(
    param => `${param.name}: ${toKotlinType(param.typeAnnotation)}`,
  ),
  'promise: Promise',
];

const toSelector = ({ name, typeAnnotation: { params } }) => {
  const labels = [...params.map(param => param.name), 'resolve', 'reject'];
  // The method's name replaces the first label.
  return [name, ...labels.slice(1)].join(':');
};

const listKotlinSignatures = source =>
  [...source.matchAll(/override fun (\w+)\((.*?)\)/gs)].map(
    ([, name, params]) => [name, ...findMatches(params, /(\w+: [\w?]+)/g)],
  );

const listObjectiveCSelectors = source =>
  findMatches(source, /^- \(void\)([^;{]+)/gm).map(declaration =>
    findMatches(declaration, /(\w+):/g).join(':'),
  );

const listSwiftSelectors = source =>
  [...source.matchAll(/public func (\w+)\(\s*_ \w+:(.*?)\)/gs)].map(
    ([, name, params]) => [name, ...findMatches(params, /(\w+):/g)].join(':'),
  );

describe.each(moduleSpecNames)('%s on Android', specName => {
  const className = `${specName.replace('Native', '')}Module`;
  const source = readSource(KOTLIN_DIRECTORY, `${className}.kt`);
  const { methods, eventEmitters } = modules[specName].spec;

  test('imports the generated base class', () => {
    expect(source).toContain(
      `import ${codegenConfig.android.javaPackageName}.${specName}Spec`,
    );
  });

  test('overrides exactly the methods of the spec', () => {
    const signatures = listKotlinSignatures(source).filter(signature =>
      signature.includes('promise: Promise'),
    );

    expect(signatures).toEqual(methods.map(toKotlinSignature));
  });

  test('emits the events of the spec', () => {
    const eventNames = findMatches(source, /\bemitOn(\w+)/g).map(
      suffix => `on${suffix}`,
    );

    expect(eventNames).toEqual(eventEmitters.map(({ name }) => name));
  });

  test('is registered in RemansoPackage', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/RemansoPackage.kt`)).toContain(
      `${specName}Spec.NAME to ::${className}`,
    );
  });
});

describe('on iOS', () => {
  const { modules: iosModules, components } = codegenConfig.ios;

  test.each(Object.values({ ...iosModules, ...components }))(
    'the registered class $className is implemented',
    ({ className }) => {
      expect(readSource('ios/Remanso', `${className}.mm`)).toContain(
        `@implementation ${className}`,
      );
    },
  );

  test('RCTNativeStoreBilling implements the methods of the spec', () => {
    const source = readText(`${BILLING_DIRECTORY}/RCTNativeStoreBilling.mm`);
    const { methods } = modules.NativeStoreBilling.spec;

    expect(listObjectiveCSelectors(source)).toEqual(
      expect.arrayContaining(methods.map(toSelector)),
    );
  });

  test('StoreBilling.h declares the methods of StoreBilling.swift', () => {
    const header = readText(`${BILLING_DIRECTORY}/StoreBilling.h`);
    const source = readText(`${BILLING_DIRECTORY}/StoreBilling.swift`);

    expect(listObjectiveCSelectors(header)).toEqual(listSwiftSelectors(source));
  });
});
