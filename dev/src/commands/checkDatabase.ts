import { administer, databaseAdvice } from '../backend/database';

async function check() {
  const [role] = await administer<{ is_superuser: string }>('SHOW is_superuser');
  if (role?.is_superuser !== 'on') {
    throw new Error('the tests look behind row-level security, which takes a superuser');
  }
}

check().catch((error: unknown) => {
  console.error(databaseAdvice(error));
  process.exitCode = 1;
});
