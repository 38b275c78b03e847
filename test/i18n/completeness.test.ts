import openApiDocument from '../../server/openapi.json';
import { textsByLanguage as pushTextsByLanguage } from '../../server/src/features/push/texts';
import { i18n } from '../../src/i18n';
import { LANGUAGES } from '../../src/i18n/languages';
import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';

const resources = { en, de, es };
const { ErrorCode, AuditAction } = openApiDocument.components.schemas;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value] as [string, string]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
}

const englishTexts = new Map(flattenTexts(en));
const translatedErrorCodes = [...englishTexts.keys()].flatMap(
  (key) => /^\w+\.errors\.(\w+)$/.exec(key)?.[1] ?? [],
);

test('every error code of the server has a text', () => {
  expect(ErrorCode.enum.filter((code) => !translatedErrorCodes.includes(code))).toEqual([]);
});

test('no error code has a text in two namespaces', () => {
  expect(translatedErrorCodes.filter((code, index) => translatedErrorCodes.indexOf(code) !== index)).toEqual(
    [],
  );
});

test('every action of the admin log has a text', () => {
  expect(Object.keys(en.members.log.actions).sort()).toEqual([...AuditAction.enum].sort());
});

test('every plural text has both forms', () => {
  const pluralKeys = [...englishTexts.keys()].filter((key) => /_(one|other)$/.test(key));

  const expectedKeys = pluralKeys.flatMap((key) =>
    ['_one', '_other'].map((form) => key.replace(/_[a-z]+$/, form)),
  );

  expect(expectedKeys.filter((key) => !englishTexts.has(key))).toEqual([]);
});

test('every text that shows a count has plural forms', () => {
  const keys = [...englishTexts]
    .filter(([, text]) => listPlaceholders(text).includes('count'))
    .map(([key]) => key);

  expect(keys.filter((key) => !/_(zero|one|other)$/.test(key))).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const texts = new Map(flattenTexts(resources[language]));

  test('has a non-blank text for exactly the English keys', () => {
    const keys = [...texts].filter(([, text]) => text.trim() !== '').map(([key]) => key);

    expect(keys.sort()).toEqual([...englishTexts.keys()].sort());
  });

  test('uses the placeholders of the English texts', () => {
    const mismatches = [...texts].filter(
      ([key, text]) =>
        String(listPlaceholders(text)) !== String(listPlaceholders(englishTexts.get(key) ?? '')),
    );

    expect(mismatches).toEqual([]);
  });

  test("names severities and alarm states in pushes with the app's words", () => {
    const { common, alarms } = resources[language];
    const appTexts = flattenTexts(alarms).map(([, text]) => text);
    const pushTexts = pushTextsByLanguage[language];

    expect(pushTexts).toMatchObject({
      critical: common.severities.critical,
      warning: common.severities.warning,
    });
    expect(appTexts).toEqual(expect.arrayContaining([pushTexts.escalated, pushTexts.botSilent]));
    expect(pushTexts.formatLimit('{{value}}').toLowerCase()).toBe(alarms.limit.toLowerCase());
  });
});

test.each([
  ['en', 1, '1 critical alarm'],
  ['en', 0, '0 critical alarms'],
  ['de', 1, '1 kritischer Alarm'],
  ['de', 2, '2 kritische Alarme'],
  ['es', 1, '1 alarma crítica'],
  ['es', 2, '2 alarmas críticas'],
])('in %s a count of %i reads "%s"', (language, count, expectedText) => {
  expect(i18n.getFixedT(language, 'entry')('ecosystems.criticalCount', { count })).toBe(expectedText);
});
