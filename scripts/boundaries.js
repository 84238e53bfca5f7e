// Who may import what, and who may write which table, as ESLint configuration.
import fs from 'node:fs';

/** The server's folders, lowest first, each with the tables that it owns. One imports only from those before it. */
const SERVER_FOLDERS = {
  system: [],
  pdf: [],
  'face-engine': [],
  http: [],
  db: [],
  audit: ['auditEntries'],
  limits: ['dailyUse'],
  exportLog: ['exports', 'changesSinceExport'],
  inbox: ['messages'],
  media: ['media'],
  auth: ['sessions', 'signInCodes', 'attempts', 'removedAdministrators'],
  calendar: ['holidays', 'settings'],
  phones: ['phones'],
  faces: ['faceReferences', 'galleryChanges', 'captureFingerprints'],
  places: ['locations', 'sites', 'retiredSiteCodes'],
  employees: ['employees', 'employmentBreaks'],
  'sign-in': [],
  requests: ['requests', 'approvedDays'],
  slips: ['slips'],
  sheets: ['sheetMarks'],
  attendance: ['attendance', 'shifts', 'reviewItems', 'corrections', 'clockDoubts'],
  rollout: [],
  desk: [],
  host: ['dataFolder', 'restores', 'restoreChecks'],
  demo: [],
  cli: [],
};

const TESTS = ['**/*.test.js', 'server/testing/**', 'app/__tests__/**'];
// They work on every table: migrations, row locks, and the move between databases.
const WHOLE_DATABASE = ['server/db/**', 'server/cli/moveToPostgres.js'];

const folders = Object.keys(SERVER_FOLDERS);
const unlisted = fs
  .readdirSync(new URL('../server', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && ![...folders, 'testing'].includes(entry.name));
if (unlisted.length) throw new Error(`Give server/${unlisted[0].name} its place in scripts/boundaries.js`);

const zones = [
  { target: 'rules', from: ['app', 'server'] },
  { target: 'server', from: 'app' },
  { target: 'app', from: 'server' },
  ...folders.map((folder, index) => ({
    target: `server/${folder}`,
    from: [...folders.slice(index + 1), 'testing'].map((higher) => `server/${higher}`),
  })),
  { target: 'app/services', from: ['app/queries', 'app/hooks', 'app/components', 'app/screens'] },
  { target: ['app/queries', 'app/hooks', 'app/utils'], from: ['app/screens', 'app/navigation'] },
];

function writesOnly(tables) {
  const foreign = `Literal[value!=/^(${tables.join('|')})$/]`;
  const writes = [
    `CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/] > ${foreign}`,
    `CallExpression[callee.name='insertAll'] > ${foreign}`,
  ];
  const message = 'Only a table’s own folder writes to it. Call that folder.';
  return ['error', ...writes.map((selector) => ({ selector, message }))];
}

export const boundaries = [
  {
    files: ['{app,rules,server}/**/*.{js,jsx}'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  ...Object.entries(SERVER_FOLDERS).map(([folder, tables]) => ({
    files: [`server/${folder}/**`],
    ignores: [...TESTS, ...WHOLE_DATABASE],
    rules: { 'no-restricted-syntax': writesOnly(tables) },
  })),
  {
    files: ['app/**/*.{js,jsx}'],
    ignores: [...TESTS, 'app/queries/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="queryKey"]', message: 'Query keys belong in app/queries.' },
      ],
    },
  },
];
