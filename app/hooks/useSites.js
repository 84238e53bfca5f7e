import { fetchSites } from '../services/api/sites';
import { usePagedQuery } from './usePagedQuery';

export const useSites = () => usePagedQuery(['sites', 'list'], fetchSites);
