import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: ['./backend/db/columns.ts', './backend/**/tables.ts'],
  out: './backend/db/migrations',
});
