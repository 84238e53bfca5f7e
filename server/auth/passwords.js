export * from '../sign-in/passwords.js';
