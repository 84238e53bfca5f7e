export async function indexTeams({ createIndex }) {
  await createIndex('employees', ['id'], { where: 'active = 0' });
}
