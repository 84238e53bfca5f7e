import { PeopleList } from '../Directory/PeopleList';
import { PersonCard } from './PersonCard';

/** How HR finds anyone's requests, such as approved leave that must be cancelled. */
export const Everyone = () => <PeopleList Card={PersonCard} />;
