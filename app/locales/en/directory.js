export default {
  title: 'Employee directory',
  search: 'Search by name or department',
  nobody: 'Nobody found',
  nobodyWhy: 'Check the spelling, or try a part of the name or department.',
  add: 'Add employee',
  inactive: 'Inactive',
};
