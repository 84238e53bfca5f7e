export default {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
};
