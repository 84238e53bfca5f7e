export default {
  file: { saved: 'Saved', failed: 'Could not get the file' },
};
