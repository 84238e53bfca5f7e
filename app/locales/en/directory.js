export default {
  title: 'Employee directory',
  search: 'Search by name or department',
  nobody: 'Nobody found',
  nobodyWhy: 'Check the spelling, or try a part of the name or department.',
  add: 'Add employee',
  choose: 'Choose a person',
  chooseWhy: 'Their record opens here.',
  inactive: 'Inactive',
};
