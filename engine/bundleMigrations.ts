import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

// A phone cannot read the migrations folder, and JSON is what every bundler imports unaided.
const migrations = readMigrationFiles({ migrationsFolder: 'migrations' });
const statements = migrations.map(({ sql }) => sql.map((statement) => statement.trim()));
writeFileSync('src/store/migrations.json', `${JSON.stringify(statements, null, 2)}\n`);
