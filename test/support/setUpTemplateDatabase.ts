import { dropDatabase, prepareDatabase } from '../../dev/server/devDatabase';

/** Migrates one database per run. Each test server copies it. */
export default async function setUpTemplateDatabase() {
  const templateName = `diwan_template_${process.pid}`;
  await prepareDatabase(templateName);
  process.env.TEST_TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}
