const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Each layer may import only from the layers below it.
const layers = [['app'], ['components', 'hooks', 'stores'], ['services'], ['db', 'device'], ['domain']];
const shipped = ['index.ts', `{${[...layers.flat(), 'constants', 'locales']}}/**`];

const wholeLibraries = [
  'date-fns',
  'lucide-react-native',
  '@expo-google-fonts/nunito',
  '@expo-google-fonts/oxanium',
];

function forbidImports(folders, ...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: wholeLibraries.map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Metro drops no unused exports: import the single module.',
        })),
        patterns: [
          { group: ['../*'], message: 'Import other folders through @/.' },
          { group: ['@/dev/*', '@/test/*', './dev/*', './test/*'], message: 'dev/ and test/ do not ship.' },
          ...folders.map((folder) => ({ group: [`@/${folder}/*`], message: 'Imports run one way.' })),
          ...patterns,
        ],
      },
    ],
  };
}

const adapters = { group: ['@/device/expo*'], message: 'Only an entry point picks the Expo versions.' };
const notInHermes = 'Hermes lacks this: it passes in a browser and crashes on a phone.';
const hermesSyntax = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
].map((selector) => ({ selector, message: notInHermes }));
const clockReads = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: "Read the device's clock." }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: shipped,
    rules: {
      ...forbidImports([]),
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'Iterator', 'crypto'].map((name) => ({ name, message: notInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
        ].map((member) => ({ ...member, message: notInHermes })),
      ],
      'no-restricted-syntax': ['error', ...hermesSyntax, ...clockReads],
    },
  },
  ...layers.map((folders, index) => ({
    files: folders.map((folder) => `${folder}/**`),
    rules: forbidImports(layers.slice(0, index).flat(), adapters),
  })),
  { files: ['device/**'], rules: { 'no-restricted-syntax': ['error', ...hermesSyntax] } },
  {
    files: ['domain/**'],
    rules: forbidImports([], { regex: '^(?!\\./|date-fns/)', message: 'The rules are pure functions.' }),
  },
]);
